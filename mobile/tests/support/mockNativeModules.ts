// expo-router/testing-library installs reanimated's mock module, which lacks useReducedMotion.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
// The preset's mock never calls onDismiss, as iOS does when a modal has closed.
jest.mock("react-native/Libraries/Modal/Modal", () => {
  const { default: PresetModal } = jest.requireActual("@react-native/jest-preset/jest/mocks/Modal");
  return {
    __esModule: true,
    default: class extends PresetModal {
      componentDidUpdate({ visible: wasVisible }: { visible: boolean }) {
        const isIos = jest.requireActual("react-native").Platform.OS === "ios";
        if (isIos && wasVisible && !this.props.visible) setTimeout(() => this.props.onDismiss?.());
      }
    },
  };
});

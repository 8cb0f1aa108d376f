/* global __dirname */
const TRANSFORMED_PACKAGES =
  "react-native|@react-native|expo|@expo|standard-navigation|sonner-native|color|ibantools|@flyerhq";

const sharedOptions = {
  rootDir: __dirname,
  // Only the Node build of axios reaches the test server.
  moduleNameMapper: { "^axios$": require.resolve("axios"), "^@/(.*)$": "<rootDir>/$1" },
  transform: { "\\.[jt]sx?$": ["babel-jest", { configFile: `${__dirname}/babel.config.js` }] },
};

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: sharedOptions.rootDir,
    moduleNameMapper: sharedOptions.moduleNameMapper,
    testMatch: ["<rootDir>/tests/screens/*.test.tsx"],
    setupFiles: ["<rootDir>/tests/support/mockNativeModules.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  // The first render on a cold cache transforms all of React Native.
  testTimeout: 180_000,
  projects: [
    {
      displayName: "logic",
      testMatch: ["<rootDir>/tests/logic/*.test.ts"],
      // Looking up a global is slow in Jest's sandbox, and the parity test does it millions of times.
      sandboxInjectedGlobals: ["Math", "Object", "Array", "Number", "BigInt", "String"],
      ...sharedOptions,
    },
    ...["ios", "android"].map(createScreenProject),
  ],
};

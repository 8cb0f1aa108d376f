module.exports = {
  presets: ["babel-preset-expo"],
  // Bundles only the components of Paper that the app imports.
  env: { production: { plugins: ["react-native-paper/babel"] } },
};

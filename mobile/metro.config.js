const { getDefaultConfig } = require("expo/metro-config");

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (process.env.NODE_ENV === "production" && !apiUrl?.startsWith("https://")) {
  throw new Error(`EXPO_PUBLIC_API_URL=${apiUrl} must start with https:// in a release build`);
}

const config = getDefaultConfig(__dirname);
// The address is inlined, and a cached module would keep that of an earlier build.
config.cacheVersion = `${config.cacheVersion}-${apiUrl}`;

module.exports = config;

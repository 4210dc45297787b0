const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

// The app's source is in the parent directory, which Metro does not watch by default.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };

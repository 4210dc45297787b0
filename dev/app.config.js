const { expo } = require("../app.json");

const { name, slug, version, scheme, orientation, userInterfaceStyle, experiments, extra } = expo;

// Icons and native build settings are omitted: their paths are relative to the repository root.
module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  experiments,
  extra,
  platforms: ["android", "ios", "web"],
  plugins: expo.plugins.filter(([pluginName]) => pluginName === "expo-router"),
};

const { expo } = require("../../mobile/app.json");

module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ["web"],
  web: { favicon: "../../mobile/assets/icon.png" },
};

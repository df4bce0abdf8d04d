const addGoogleSignInPlugin = require("../../mobile/app.config");
const { expo: productionConfig } = require("../../mobile/app.json");

// Asset paths are relative to the project that holds the config.
const config = JSON.parse(JSON.stringify(productionConfig).replaceAll('"./assets/', '"../../mobile/assets/'));

// The dev API is served over plaintext HTTP on the local network.
config.ios.infoPlist.NSAppTransportSecurity = { NSAllowsArbitraryLoads: true };
const [, buildProperties] = config.plugins.find(([name]) => name === "expo-build-properties");
buildProperties.android.usesCleartextTraffic = true;

module.exports = { ...addGoogleSignInPlugin({ config }), name: "Triplate Dev", experiments: {} };

/** Extends app.json. Google's iOS sign-in returns to the app through a URL scheme: its client id, reversed. */
module.exports = function addGoogleSignInPlugin({ config }) {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!iosClientId) return config;

  const iosUrlScheme = iosClientId.split(".").reverse().join(".");
  return { ...config, plugins: [...config.plugins, ["@react-native-google-signin/google-signin", { iosUrlScheme }]] };
};

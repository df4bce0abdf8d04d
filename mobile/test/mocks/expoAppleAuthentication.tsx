jest.mock("expo-apple-authentication", () => {
  const { Button } = jest.requireActual("react-native");
  return {
    AppleAuthenticationButton: ({ onPress }) => <Button title="Sign in with Apple" onPress={onPress} />,
    AppleAuthenticationButtonStyle: { WHITE: 0, BLACK: 2 },
    AppleAuthenticationButtonType: { SIGN_IN: 0 },
    AppleAuthenticationScope: { FULL_NAME: 0, EMAIL: 1 },
    formatFullName: ({ givenName, familyName }) => [givenName, familyName].filter(Boolean).join(" "),
    signInAsync: jest.fn(),
  };
});

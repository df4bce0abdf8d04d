jest.mock("@react-native-google-signin/google-signin", () => {
  const { Button } = jest.requireActual("react-native");
  function GoogleSigninButton({ onPress }) {
    return <Button title="Google" accessibilityLabel="Sign in with Google" onPress={onPress} />;
  }
  GoogleSigninButton.Size = { Wide: 1 };
  return {
    GoogleSigninButton,
    GoogleSignin: { configure: jest.fn(), hasPlayServices: jest.fn(), signIn: jest.fn(), signOut: jest.fn() },
  };
});

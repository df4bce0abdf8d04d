import { GoogleSignin } from "@react-native-google-signin/google-signin";
import { screen } from "@testing-library/react-native";
import { signInAsync } from "expo-apple-authentication";
import { createHash } from "node:crypto";
import { Platform } from "react-native";
import { createProblemResponse, fakeApi, pressButton, renderApp } from "../support";

const PROVIDER_VARIABLES = {
  EXPO_PUBLIC_APPLE_SIGN_IN: "true",
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: "web.apps.googleusercontent.com",
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: "ios.apps.googleusercontent.com",
};
const isIos = Platform.OS === "ios";

function renderWelcome(variables = PROVIDER_VARIABLES) {
  Object.assign(process.env, variables);
  return renderApp({ isSignedIn: false });
}

function hasButton(name) {
  return screen.queryByRole("button", { name }) !== null;
}

function acceptCredential() {
  return { status: 200, body: { ...fakeApi.issueTokens(), user: fakeApi.state.user } };
}

beforeEach(() => {
  Object.keys(PROVIDER_VARIABLES).forEach(name => delete process.env[name]);
  fakeApi.setHandler("POST /auth/apple", acceptCredential);
  fakeApi.setHandler("POST /auth/google", acceptCredential);
  signInAsync.mockResolvedValue({ identityToken: "apple-token", fullName: { givenName: "Ann", familyName: "Lee" } });
  GoogleSignin.signIn.mockResolvedValue({ type: "success", data: { idToken: "google-token" } });
});

describe("buttons", () => {
  it("shows none in a build without provider variables", async () => {
    await renderWelcome({});

    expect(hasButton(/Sign in with/)).toBe(false);
  });

  it("shows Apple's on iOS only", async () => {
    await renderWelcome();

    expect(hasButton("Sign in with Apple")).toBe(isIos);
  });

  it("requires the iOS client id for Google's on iOS only", async () => {
    await renderWelcome({ ...PROVIDER_VARIABLES, EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: "" });

    expect(hasButton("Sign in with Google")).toBe(!isIos);
  });
});

describe("Google", () => {
  it("exchanges the ID token for a session", async () => {
    const app = await renderWelcome();

    await pressButton("Sign in with Google");

    expect(fakeApi.listRequests("POST /auth/google")[0].body).toEqual({ idToken: "google-token" });
    expect(app.getPathname()).toBe("/onboarding");
  });

  it("ignores a cancelled prompt", async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: "cancelled", data: null });
    await renderWelcome();

    await pressButton("Sign in with Google");

    expect(fakeApi.listRequests("POST /auth/google")).toEqual([]);
    expect(screen.queryByText(/try again/)).not.toBeOnTheScreen();
  });

  it("reports a token that the API rejects", async () => {
    fakeApi.setHandler("POST /auth/google", () => createProblemResponse("invalid_id_token"));
    await renderWelcome();

    await pressButton("Sign in with Google");

    expect(screen.getByText(/couldn't confirm that sign-in/)).toBeOnTheScreen();
  });

  it("ignores a press while the prompt is open", async () => {
    GoogleSignin.signIn.mockReturnValue(new Promise(() => undefined));
    await renderWelcome();

    await pressButton("Sign in with Google");
    await pressButton("Sign in with Google");

    expect(GoogleSignin.signIn).toHaveBeenCalledTimes(1);
  });
});

if (isIos) {
  describe("Apple", () => {
    it("exchanges the ID token and the name for a session", async () => {
      const app = await renderWelcome();

      await pressButton("Sign in with Apple");

      const { body } = fakeApi.listRequests("POST /auth/apple")[0];
      expect(body).toMatchObject({ idToken: "apple-token", displayName: "Ann Lee" });
      expect(app.getPathname()).toBe("/onboarding");
    });

    it("sends the nonce to the API and its SHA-256 digest to Apple", async () => {
      await renderWelcome();

      await pressButton("Sign in with Apple");

      const { nonce } = fakeApi.listRequests("POST /auth/apple")[0].body;
      expect(signInAsync.mock.lastCall[0].nonce).toBe(createHash("sha256").update(nonce).digest("hex"));
    });

    it("ignores a cancelled prompt", async () => {
      signInAsync.mockRejectedValue(Object.assign(new Error("cancelled"), { code: "ERR_REQUEST_CANCELED" }));
      await renderWelcome();

      await pressButton("Sign in with Apple");

      expect(screen.queryByText(/try again/)).not.toBeOnTheScreen();
    });

    it("reports a failed prompt", async () => {
      signInAsync.mockRejectedValue(Object.assign(new Error("failed"), { code: "ERR_REQUEST_FAILED" }));
      await renderWelcome();

      await pressButton("Sign in with Apple");

      expect(screen.getByText(/try again/)).toBeOnTheScreen();
    });
  });
}

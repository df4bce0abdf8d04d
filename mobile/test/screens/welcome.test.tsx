import { screen } from "@testing-library/react-native";
import { createProblemResponse, enterText, fakeApi, pressButton, renderApp, setOnline } from "../support";
import { requestSignInCode } from "../support/signIn";

describe("Welcome", () => {
  it.each(["/", "/plan", "/onboarding", "/unknown"])("replaces %s while signed out", async url => {
    await renderApp({ url, isSignedIn: false });
    expect(screen).toHavePathname("/welcome");
  });

  describe("e-mail sign-in", () => {
    beforeEach(() => renderApp({ isSignedIn: false }));

    it("normalizes the case and whitespace of the address", async () => {
      await requestSignInCode(" Ann@Example.com ");
      expect(fakeApi.listRequests("POST /auth/email")).toMatchObject([{ body: { email: "ann@example.com" } }]);
    });

    it("rejects a malformed address without a request", async () => {
      await requestSignInCode("ann@");
      expect(screen.getByRole("alert")).toHaveTextContent(/Enter an email address/);
      expect(fakeApi.listRequests("POST /auth/email")).toEqual([]);
    });

    it("keeps the address after a network failure", async () => {
      await setOnline(false);
      await requestSignInCode("ann@example.com");
      expect(screen.getByRole("alert")).toHaveTextContent(/Check your connection/);
      expect(screen.getByLabelText("Email")).toHaveDisplayValue("ann@example.com");
    });

    it("explains a rate limit", async () => {
      fakeApi.setHandler("POST /auth/email", () => createProblemResponse("rate_limited"));
      await requestSignInCode("ann@example.com");
      expect(screen.getByRole("alert")).toHaveTextContent(/wait a while/);
    });

    it.each(["012345", "012 345", "012-345"])("submits the code %j on entry", async code => {
      await requestSignInCode("ann@example.com");
      await enterText("Code", code);
      expect(screen).toHavePathname("/onboarding");
    });

    it("shows an error for a wrong code", async () => {
      await requestSignInCode("ann@example.com");
      await enterText("Code", "999999");
      expect(screen.getByRole("alert")).toHaveTextContent(/wrong or has expired/);
    });

    it("shows an error for an incomplete code", async () => {
      await requestSignInCode("ann@example.com");
      await enterText("Code", "012");
      await pressButton("Sign in");
      expect(screen.getByRole("alert")).toHaveTextContent(/six digits/);
    });

    it("requests another code", async () => {
      await requestSignInCode("ann@example.com");
      await pressButton("Send a new code");
      expect(fakeApi.listRequests("POST /auth/email")).toHaveLength(2);
    });

    it("keeps the address when returning from the code step", async () => {
      await requestSignInCode("ann@example.com");
      await pressButton("Back");
      expect(screen.getByLabelText("Email")).toHaveDisplayValue("ann@example.com");
    });
  });
});

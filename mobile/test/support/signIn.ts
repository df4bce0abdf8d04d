import { SIGN_IN_CODE } from "../fake-api/core";
import { fakeApi } from "../fake-api/fakeApi";
import { enterText, pressButton } from "./interactions";

export async function requestSignInCode(email) {
  await enterText("Email", email);
  await pressButton("Send code");
}

export async function signInByEmail() {
  await requestSignInCode(fakeApi.state.user.email);
  await enterText("Code", SIGN_IN_CODE);
}

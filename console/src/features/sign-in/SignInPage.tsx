import "./signIn.css";
import { emailSchema, signInCodeSchema, tokenPairSchema } from "@triplate/contract";
import { useState, type ReactElement } from "react";
import { httpClient } from "../../shared/api";
import logoUrl from "../../shared/logo.svg";
import { useSessionStore } from "../../shared/session";
import { SingleFieldForm } from "./SingleFieldForm";

export function SignInPage(): ReactElement {
  const [codeRecipient, setCodeRecipient] = useState<string>();

  async function requestCode(email: string): Promise<void> {
    await httpClient.post("/auth/email", { email });
    setCodeRecipient(email);
  }

  async function verifyCode(code: string): Promise<void> {
    const response = await httpClient.post("/auth/email", { email: codeRecipient, code });
    useSessionStore.setState({ tokens: tokenPairSchema.parse(response.data) });
  }

  return (
    <main className="sign-in">
      <div className="card stack">
        <img src={logoUrl} alt="Triplate" width={48} height={48} />
        <h1>Review console</h1>
        {codeRecipient === undefined ? (
          <SingleFieldForm
            description="Sign in with your Triplate reviewer address. We'll email you a code."
            label="Email"
            inputProps={{ inputMode: "email", autoComplete: "email", autoCapitalize: "none" }}
            schema={emailSchema}
            validationMessage="Enter an address like name@example.com."
            submitLabel="Send code"
            onSubmit={requestCode}
          />
        ) : (
          <>
            <SingleFieldForm
              description={`We sent a six-digit code to ${codeRecipient}.`}
              label="Code"
              inputProps={{ inputMode: "numeric", autoComplete: "one-time-code" }}
              schema={signInCodeSchema}
              validationMessage="Enter the six digits from the email."
              submitLabel="Sign in"
              onSubmit={verifyCode}
            />
            <button type="button" className="button ghost" onClick={() => setCodeRecipient(undefined)}>
              Start again
            </button>
          </>
        )}
      </div>
    </main>
  );
}

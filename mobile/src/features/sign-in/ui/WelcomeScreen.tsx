import { useState, type ReactElement } from "react";
import { CodeStep } from "./CodeStep";
import { EmailStep } from "./EmailStep";

export function WelcomeScreen(): ReactElement {
  const [email, setEmail] = useState("");
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  if (isCodeSent) return <CodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  return <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />;
}

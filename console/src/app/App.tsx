import type { ReactElement } from "react";
import { SignInPage } from "../features/sign-in";
import { useSessionStore } from "../shared/session";
import { Dashboard } from "./Dashboard";

export function App(): ReactElement {
  const isSignedIn = useSessionStore(session => session.tokens !== null);
  return isSignedIn ? <Dashboard /> : <SignInPage />;
}

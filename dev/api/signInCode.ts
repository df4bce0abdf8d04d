export function findSignInCode(mailText: string): string | undefined {
  return mailText.match(/code is (\d{6})/)?.[1];
}

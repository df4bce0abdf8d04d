import { hmac } from "@noble/hashes/hmac";
import { sha256 } from "@noble/hashes/sha2";
import { bytesToHex } from "@noble/hashes/utils";
import type { SubscriptionState } from "../../mobile/src/shared/billing";

// Not a secret: only the development server accepts receipts signed with this key.
const SIGNING_KEY = "triplate-test-store";
const SIGNATURE_LENGTH = sha256.outputLen * 2;

export interface LocalSubscription {
  purchaseId: string;
  purchaserId: string;
  state: SubscriptionState;
  expiresAtMs: number;
  issuedAtMs: number;
}

function signPayload(payload: string): string {
  return bytesToHex(hmac(sha256, SIGNING_KEY, payload));
}

export function encodeReceipt(subscription: LocalSubscription): string {
  const payload = JSON.stringify(subscription);
  return signPayload(payload) + payload;
}

/** Returns null when the signature of `receipt` does not match its payload. */
export function decodeReceipt(receipt: string): LocalSubscription | null {
  const signature = receipt.slice(0, SIGNATURE_LENGTH);
  const payload = receipt.slice(SIGNATURE_LENGTH);
  return signature === signPayload(payload) ? (JSON.parse(payload) as LocalSubscription) : null;
}

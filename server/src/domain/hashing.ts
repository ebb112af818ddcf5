import { createHash, createHmac } from "node:crypto";

export function computeHash(value: string): string {
  return createHash("sha256").update(value).digest("hex");
}

/** For values with few possibilities (phones, codes), which a plain hash would not conceal. */
export function computeKeyedHash(secret: string, value: string): string {
  return createHmac("sha256", secret).update(value).digest("hex");
}

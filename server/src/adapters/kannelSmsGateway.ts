import { SECOND_MS } from "../domain/time.ts";
import type { SmsGateway } from "./smsGateway.ts";

const UCS2_CODING = "2";
const ACCEPTED_STATUS = 202;
// Kannel queues messages while the carrier link is down. This drops them once a code has expired.
const VALIDITY_MINUTES = "10";

export interface KannelOptions {
  /** The address of smsbox's sendsms port, such as `http://127.0.0.1:13013`. */
  url: string;
  username: string;
  password: string;
  sender: string;
  timeoutMs?: number;
}

export function createKannelSmsGateway(options: KannelOptions): SmsGateway {
  const { username, password, sender, timeoutMs = 5 * SECOND_MS } = options;
  return {
    async sendSms(phone, text) {
      const url = new URL("/cgi-bin/sendsms", options.url);
      url.search = new URLSearchParams({
        username,
        password,
        from: sender,
        to: phone,
        text,
        coding: UCS2_CODING,
        charset: "UTF-8",
        validity: VALIDITY_MINUTES,
      }).toString();

      const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
      // The body can quote the phone number, so it stays out of the error and the log.
      await response.text();
      if (response.status !== ACCEPTED_STATUS) {
        throw new Error(`Kannel answered HTTP ${response.status}`);
      }
    },
  };
}

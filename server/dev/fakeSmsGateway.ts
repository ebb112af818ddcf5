import type { SmsGateway } from "../src/adapters/smsGateway.ts";

export interface SentSms {
  phone: string;
  text: string;
}

export interface FakeSmsGateway extends SmsGateway {
  /** Newest first. Without `phone`, the messages to every number. */
  listMessages(phone?: string): SentSms[];
}

export function createFakeSmsGateway(onSend?: (message: SentSms) => void): FakeSmsGateway {
  const messages: SentSms[] = [];
  return {
    async sendSms(phone, text) {
      messages.unshift({ phone, text });
      onSend?.({ phone, text });
    },
    listMessages: (phone) => messages.filter((message) => !phone || message.phone === phone),
  };
}

export interface SmsGateway {
  /** Resolves once the gateway accepts the message. Rejects with a TimeoutError if it is silent. */
  sendSms(phone: string, text: string): Promise<void>;
}

export interface SmsGateway {
  /** Resolves once the gateway has accepted the message, and rejects otherwise. */
  sendSms(phone: string, text: string): Promise<void>;
}

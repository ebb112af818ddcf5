import { parsePhoneInput } from "@/utils/phone";

/** The URL that reaches a support contact. Null for text that can only be read and copied. */
export function getContactUrl(contact: string): string | null {
  if (/^https?:\/\/\S+$/i.test(contact)) return contact;
  if (/^[^\s@]+@[^\s@]+$/.test(contact)) return `mailto:${contact}`;
  const phone = parsePhoneInput(contact);
  return phone && `tel:${phone}`;
}

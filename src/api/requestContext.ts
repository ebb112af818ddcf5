import type { DeviceServices } from "@/device/types";

/** The store's thunk argument: what requests need from outside the API layer. */
export interface RequestContext {
  device: DeviceServices;
  getToken(): string | null;
  getLanguage(): string;
  /** Called with the Date header of each response, in milliseconds since the epoch. */
  onServerTime(serverTime: number): void;
  /** Called with the token that the server refused. */
  onUnauthenticated(token: string): void;
}

export function getRequestHeaders(
  context: RequestContext,
  token: string | null,
): Record<string, string> {
  return {
    "Accept-Language": context.getLanguage(),
    "X-App-Version": context.device.appVersion,
    ...(token && { Authorization: `Bearer ${token}` }),
  };
}

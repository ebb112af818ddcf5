import type { DeviceServices } from "../device/types";
import type { ServerClock } from "./serverClock";

/** The store's thunk argument: what requests need from outside the API layer. */
export interface RequestContext {
  device: DeviceServices;
  serverClock: ServerClock;
  getToken(): string | null;
  getLanguage(): string;
  /** Called with the token that the server refused. */
  onUnauthenticated(token: string): void;
}

export function getRequestHeaders(token: string | null, language: string): Record<string, string> {
  return { "Accept-Language": language, ...(token && { Authorization: `Bearer ${token}` }) };
}

import type { Pool } from "mysql2/promise";
import type { Logger } from "pino";
import type { PhotoStorage } from "./adapters/photoStorage.ts";
import type { SmsGateway } from "./adapters/smsGateway.ts";
import type { Translator } from "./adapters/translator.ts";
import type { Clock } from "./domain/time.ts";
import type { RateLimiter, RateLimits } from "./rateLimits.ts";
import type { Realtime } from "./realtime/realtime.ts";

export interface Settings {
  databaseUrl: string;
  /** Keys the hashes of phone numbers, addresses and sign-in codes. */
  secret: string;
  /** ISO 3166-1 codes of the countries that may receive SMS. */
  smsCountries: readonly string[];
  rateLimits: RateLimits;
  /** The number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
  /** The phone number, email address or link that users contact for support. */
  supportContact: string;
  /** The legal name of whoever runs the service. Null leaves it out of the privacy text. */
  operatorName: string | null;
  /** The origin of shared links, without a trailing slash. Null makes them relative. */
  publicUrl: string | null;
  /** What the stores and the operating systems know the app by. Null until it is published. */
  mobileApp: {
    /** Older apps are told to update. */
    minVersion: string | null;
    playStoreUrl: string | null;
    appStoreUrl: string | null;
    /** SHA-256 fingerprints of the Android signing certificates, for App Links. */
    androidCertificateFingerprints: readonly string[];
    /** For Universal Links. */
    appleTeamId: string | null;
  };
}

/** What an entry point passes to `createServer`. */
export interface Dependencies {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  smsGateway: SmsGateway;
  photoStorage: PhotoStorage;
  translator: Translator | null;
}

/** What routes, services and jobs receive. */
export interface Context extends Dependencies {
  pool: Pool;
  rateLimiter: RateLimiter;
  realtime: Realtime;
}

/**
 * Returns a getter for one `createState` result per server, such as a cache. The state belongs to
 * one process, so correctness must not depend on it.
 */
export function defineServerState<State extends object>(
  createState: (context: Context) => State,
): (context: Context) => State {
  const states = new WeakMap<Context, State>();
  return (context) => {
    const state = states.get(context) ?? createState(context);
    states.set(context, state);
    return state;
  };
}

import { getCountries } from "libphonenumber-js/max";
import type { Settings } from "../src/context.ts";
import { DEFAULT_RATE_LIMITS } from "../src/rateLimits.ts";

export function createDevSettings(databaseUrl: string): Settings {
  return {
    databaseUrl,
    secret: "development-secret",
    smsCountries: getCountries(),
    rateLimits: DEFAULT_RATE_LIMITS,
    trustedProxyCount: 0,
    supportContact: "support@yaqin-usta.example",
    operatorName: "Example LLC",
    publicUrl: null,
    mobileApp: {
      minVersion: null,
      playStoreUrl: "https://play.yaqin-usta.example/app",
      appStoreUrl: "https://apps.yaqin-usta.example/app",
      androidCertificateFingerprints: [],
      appleTeamId: null,
    },
  };
}

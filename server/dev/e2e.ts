import { DEFAULT_RATE_LIMITS } from "../src/rateLimits.ts";
import { getSiblingDatabaseUrl } from "./localDatabase.ts";
import { PORT, runDevServer } from "./runDevServer.ts";

await runDevServer({
  databaseUrl: getSiblingDatabaseUrl(`e2e_${PORT}`),
  isTemporary: true,
  // Every end-to-end test signs in from the same address.
  rateLimits: { codesPerAddress: { ...DEFAULT_RATE_LIMITS.codesPerAddress, points: 100_000 } },
});

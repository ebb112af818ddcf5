import type { ConnectionOptions } from "mysql2/promise";

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

/**
 * Without TLS, MySQL 8.4's default authentication encrypts the password with a public key that the
 * server sends. Only loopback traffic cannot be intercepted, so any other host gets verified TLS.
 * An `ssl` parameter in `databaseUrl` replaces that default.
 */
export function getConnectionOptions(databaseUrl: string): ConnectionOptions {
  const { hostname, searchParams } = new URL(databaseUrl);
  const isLoopback = LOOPBACK_HOSTNAME.test(hostname);
  return {
    uri: databaseUrl,
    allowPublicKeyRetrieval: isLoopback,
    ssl: isLoopback || searchParams.has("ssl") ? undefined : { verifyIdentity: true },
  };
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

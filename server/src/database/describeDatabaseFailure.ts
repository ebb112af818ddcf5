import { getDatabaseName } from "./connectionOptions.ts";
import { getErrorCode, isDatabaseUnavailable } from "./errors.ts";

function getAdvice(error: unknown, databaseName: string): string | null {
  switch (getErrorCode(error)) {
    case "ER_ACCESS_DENIED_ERROR":
    case "ER_ACCESS_DENIED_NO_PASSWORD_ERROR":
      return "The user name or password is wrong. Set DATABASE_URL=mysql://user:password@host:3306/database, and percent-encode special characters.";
    case "ER_DBACCESS_DENIED_ERROR":
    case "ER_TABLEACCESS_DENIED_ERROR":
    case "ER_HOST_NOT_PRIVILEGED":
      return `The account in DATABASE_URL lacks a privilege. Grant it ALL on \`${databaseName}\`.* from this host.`;
    case "ER_BAD_DB_ERROR":
      return `The database "${databaseName}" does not exist. Create it, or correct DATABASE_URL.`;
    case "ER_NO_SUCH_TABLE":
      return "A table is missing. Run the migrate command first.";
    case "HANDSHAKE_NO_SSL_SUPPORT":
    case "PUBLIC_KEY_RETRIEVAL_NOT_ALLOWED":
      return "A connection to another host needs TLS. Enable it on the server.";
    case "HANDSHAKE_SSL_ERROR":
      return "Its TLS certificate was refused. It must name the host in DATABASE_URL, and NODE_EXTRA_CA_CERTS must name a private CA's file.";
    default:
      return isDatabaseUnavailable(error)
        ? "It does not answer. Start MySQL, or correct the host and port in DATABASE_URL."
        : null;
  }
}

/** The cause and remedy of `error`, without the password. Null unless the operator can fix it. */
export function describeDatabaseFailure(databaseUrl: string, error: unknown): string | null {
  const { host, username } = new URL(databaseUrl);
  const advice = getAdvice(error, getDatabaseName(databaseUrl));
  return (
    advice && `Cannot use MySQL at ${host} as "${username}" (${getErrorCode(error)}). ${advice}`
  );
}

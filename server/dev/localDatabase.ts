import mysql from "mysql2/promise";
import { getConnectionOptions, getDatabaseName } from "../src/database/connectionOptions.ts";
import { describeDatabaseFailure } from "../src/database/describeDatabaseFailure.ts";

export const LOCAL_DATABASE_URL =
  process.env.DATABASE_URL || "mysql://root@127.0.0.1:3306/yaqin_usta";

/** The address of another database on the same server, named `<database>_<suffix>`. */
export function getSiblingDatabaseUrl(suffix: string): string {
  const url = new URL(LOCAL_DATABASE_URL);
  url.pathname = `/${getDatabaseName(LOCAL_DATABASE_URL) || "yaqin_usta"}_${suffix}`;
  return url.href;
}

async function executeOnServer(databaseUrl: string, sql: string): Promise<void> {
  const serverUrl = new URL(databaseUrl);
  serverUrl.pathname = "/";
  const connection = await mysql.createConnection(getConnectionOptions(serverUrl.href));
  try {
    await connection.query(sql, [getDatabaseName(databaseUrl)]);
  } finally {
    await connection.end();
  }
}

export function createDatabase(databaseUrl: string): Promise<void> {
  return executeOnServer(databaseUrl, "CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4");
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return executeOnServer(databaseUrl, "DROP DATABASE IF EXISTS ??");
}

/** Ends the process with a one-line message when `operation` fails for a cause in MySQL's set-up. */
export async function exitOnDatabaseFailure(
  databaseUrl: string,
  operation: () => Promise<unknown>,
): Promise<void> {
  try {
    await operation();
  } catch (error) {
    console.error(describeDatabaseFailure(databaseUrl, error) ?? error);
    process.exit(1);
  }
}

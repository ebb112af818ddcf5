import mysql from "mysql2/promise";
import { describeConnectionFailure } from "../src/database/errors.ts";
import { getDatabaseName } from "../src/database/pool.ts";

export const LOCAL_DATABASE_URL =
  process.env.DATABASE_URL || "mysql://root@127.0.0.1:3306/yaqin_usta";

class DatabaseConnectionError extends Error {}

/** The address of another database on the same server, named `<database>_<suffix>`. */
export function getSiblingDatabaseUrl(suffix: string): string {
  const url = new URL(LOCAL_DATABASE_URL);
  url.pathname = `/${getDatabaseName(LOCAL_DATABASE_URL) || "yaqin_usta"}_${suffix}`;
  return url.href;
}

async function executeOnServer(databaseUrl: string, sql: string): Promise<void> {
  const serverUrl = new URL(databaseUrl);
  serverUrl.pathname = "/";
  const connection = await mysql.createConnection(serverUrl.href).catch((error: unknown) => {
    throw new DatabaseConnectionError(describeConnectionFailure(databaseUrl, error));
  });
  try {
    await connection.query(sql, [getDatabaseName(databaseUrl)]);
  } finally {
    await connection.end();
  }
}

function checkDatabaseServer(databaseUrl: string): Promise<void> {
  return executeOnServer(databaseUrl, "SELECT ?");
}

export function createDatabase(databaseUrl: string): Promise<void> {
  return executeOnServer(databaseUrl, "CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4");
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return executeOnServer(databaseUrl, "DROP DATABASE IF EXISTS ??");
}

/** Ends the process with a one-line message when the server is unreachable. */
export async function requireDatabaseServer(): Promise<void> {
  try {
    await checkDatabaseServer(LOCAL_DATABASE_URL);
  } catch (error) {
    console.error(error instanceof DatabaseConnectionError ? error.message : error);
    process.exit(1);
  }
}

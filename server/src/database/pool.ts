import mysql, { type Pool } from "mysql2/promise";

const CONNECTION_LIMIT = 20;

// Client-side escaping relies on backslash escapes, so the server's own sql_mode is never used.
const SESSION_SETTINGS = [
  "SET SESSION sql_mode = 'STRICT_ALL_TABLES,ONLY_FULL_GROUP_BY', time_zone = '+00:00'",
  "SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED",
];

export function createPool(databaseUrl: string): Pool {
  const pool = mysql.createPool({
    uri: databaseUrl,
    connectionLimit: CONNECTION_LIMIT,
    charset: "utf8mb4",
    timezone: "Z",
    namedPlaceholders: true,
    stringifyObjects: true,
    decimalNumbers: true,
    jsonStrings: true,
  });
  pool.pool.on("connection", (connection) => {
    for (const statement of SESSION_SETTINGS) {
      connection.query(statement, (error) => {
        if (error) connection.destroy();
      });
    }
  });
  return pool;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

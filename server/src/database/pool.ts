import mysql, { type Pool, type PoolOptions } from "mysql2/promise";
import { getConnectionOptions } from "./connectionOptions.ts";
import { createSocketFactory } from "./createSocketFactory.ts";

const CONNECTION_LIMIT = 20;
const QUEUE_LIMIT = 5000;
/** Per connection. MySQL allows 16,382 in all by default, which leaves room for 12 instances. */
const MAX_PREPARED_STATEMENTS = 64;

// Client-side escaping relies on backslash escapes, so the server's own sql_mode is never used.
// ONLY_FULL_GROUP_BY is left out because MariaDB applies it to HAVING in ungrouped queries too.
const SESSION_SETTINGS = [
  "SET SESSION sql_mode = 'STRICT_ALL_TABLES', time_zone = '+00:00'",
  "SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED",
];

// wait_timeout makes MySQL release the locks of an instance that vanished during a transaction.
const SERVER_SESSION_SETTINGS = ["SET SESSION innodb_lock_wait_timeout = 8, wait_timeout = 60"];

/** A pool without timeouts, for operator commands. */
export function createPool(databaseUrl: string): Pool {
  return createConfiguredPool(databaseUrl, {}, SESSION_SETTINGS);
}

/** A pool whose running and waiting queries fail once MySQL has been silent for `timeoutMs`. */
export function createServerPool(databaseUrl: string, timeoutMs: number): Pool {
  const options: PoolOptions = {
    stream: createSocketFactory(timeoutMs),
    connectTimeout: 0,
    queueLimit: QUEUE_LIMIT,
    // Idle connections close before their sockets time out. mysql2 applies idleTimeout only when
    // maxIdle is below connectionLimit.
    idleTimeout: timeoutMs / 2,
    maxIdle: CONNECTION_LIMIT - 1,
    gracefulEnd: true,
    // mysql2 would capture a stack trace before every query. queries.ts does so on failure.
    trace: false,
  };
  return createConfiguredPool(databaseUrl, options, [
    ...SESSION_SETTINGS,
    ...SERVER_SESSION_SETTINGS,
  ]);
}

function createConfiguredPool(
  databaseUrl: string,
  options: PoolOptions,
  sessionSettings: string[],
): Pool {
  const pool = mysql.createPool({
    ...getConnectionOptions(databaseUrl),
    connectionLimit: CONNECTION_LIMIT,
    maxPreparedStatements: MAX_PREPARED_STATEMENTS,
    charset: "utf8mb4",
    timezone: "Z",
    namedPlaceholders: true,
    stringifyObjects: true,
    decimalNumbers: true,
    jsonStrings: true,
    ...options,
  });
  pool.pool.on("connection", (connection) => {
    // Queries report their own errors. The pool handles only a connection's first error event, and
    // an event without a listener would end the process.
    connection.on("error", () => undefined);
    for (const statement of sessionSettings) {
      connection.query(statement, (error) => {
        if (error) connection.destroy();
      });
    }
  });
  return pool;
}

export async function checkConnection(pool: Pool): Promise<void> {
  await pool.query("SELECT 1");
}

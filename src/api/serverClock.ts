/** The server's time, from the Date header of its responses. Phone clocks are often wrong. */
export interface ServerClock {
  now(): Date;
  recordDateHeader(header: string | null | undefined): void;
}

export function createServerClock(): ServerClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    recordDateHeader(header) {
      const serverTime = Date.parse(header ?? "");
      if (!Number.isNaN(serverTime)) offsetMs = serverTime - Date.now();
    },
  };
}

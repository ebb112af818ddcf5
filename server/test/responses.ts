import type { Response } from "supertest";

export function getFailure({ status, body }: Response) {
  return [status, body.error?.code];
}

export function getIds(items: { id: string }[]) {
  return items.map((item) => item.id);
}

import type { TestServer } from "../testServer.ts";
import { stringifyJson } from "./badValues.ts";
import type { Operation } from "./operations.ts";
import type { ApiRequest } from "./validRequests.ts";

// Node refuses a request head over 16 KB before the application sees it.
const MAX_URL_LENGTH = 12_000;
const MAX_HEADER_LENGTH = 3000;

export function isContainer(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !(value instanceof Blob);
}

function formatText(value: unknown) {
  return typeof value === "string" ? value : (stringifyJson(value) ?? "");
}

const encodeText = (value: unknown) => encodeURIComponent(formatText(value).toWellFormed());

/** An array becomes a repeated field. */
function listFields(fields: unknown) {
  return Object.entries(isContainer(fields) ? fields : { fields })
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((item) => [name, item] as const));
}

function encodeFormData(fields: unknown) {
  const formData = new FormData();
  for (const [name, value] of listFields(fields)) {
    formData.append(name, value instanceof Blob ? value : formatText(value));
  }
  return formData;
}

export async function sendRequest(
  server: TestServer,
  operation: Operation,
  { token, input }: ApiRequest,
) {
  const { method, isMultipart } = operation;
  const path = operation.path.replace(/{(\w+)}/g, (_match, name) => encodeText(input.path?.[name]));
  const query = listFields(input.query).map((field) => field.map(encodeText).join("="));
  const body = isMultipart ? encodeFormData(input.body) : stringifyJson(input.body);
  const response = await fetch(`${server.url}${path}?${query.join("&")}`.slice(0, MAX_URL_LENGTH), {
    method,
    headers: {
      Authorization: `Bearer ${token}`,
      "Accept-Language": encodeText(input.language).slice(0, MAX_HEADER_LENGTH),
      ...(isMultipart ? {} : { "Content-Type": "application/json" }),
    },
    body: method === "GET" ? undefined : body,
  });
  return { status: response.status, ok: response.ok, text: await response.text() };
}

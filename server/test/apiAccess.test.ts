import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { routes } from "../src/features/index.ts";
import { createOpenApiDocument } from "../src/http/createOpenApiDocument.ts";
import { createUser } from "./factories.ts";
import { setUpTestServer, type TestServer } from "./testServer.ts";

const PUBLIC_OPERATIONS = [
  "GET /cities",
  "GET /health",
  "GET /photos/reported/{file_name}",
  "GET /photos/{file_name}",
  "GET /places",
  "GET /support",
  "POST /auth/otp/request",
  "POST /auth/otp/verify",
];

/** The schemas that may hold coordinates: public locations, one's own work area, an order's address. */
const LOCATED_SCHEMAS = [
  "City",
  "GeocodeResult",
  "Order",
  "OrderDetails",
  "OwnWorkerProfile",
  "Place",
  "Shop",
  "ShopChanges",
  "ShopFields",
];

const COORDINATE_FIELD = /(^|_)(lat|lng|lon|latitude|longitude|coordinates|cell_key)($|_)/;

const server = setUpTestServer();
const document = createOpenApiDocument(routes);
const schemas = document.components?.schemas ?? {};

const operations = Object.entries(document.paths ?? {}).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method: method as (typeof routes)[number]["method"],
    url: path.replace(/\{\w+\}/g, randomUUID()),
    access: operation["x-access"],
    responses: operation.responses,
  })),
);

function getNames(selected: typeof operations) {
  return selected.map((operation) => operation.name).sort();
}

/** The operations among `selected` that do not answer `api` with `expectedStatus`. */
async function listStatusMismatches(
  selected: typeof operations,
  api: TestServer["api"],
  expectedStatus: number,
) {
  const mismatches = [];
  for (const { name, method, url } of selected) {
    const { status } = await api[method](url);
    if (status !== expectedStatus) mismatches.push(`${name}: ${status}`);
  }
  return mismatches;
}

/** The named schemas with a coordinate field that `node` reaches. "inline" is an unnamed one. */
function findLocatedSchemas(node: unknown, schemaName = "inline"): string[] {
  if (typeof node !== "object" || node === null) return [];
  return Object.entries(node).flatMap(([key, value]) => {
    if (COORDINATE_FIELD.test(key)) return [schemaName];
    if (key !== "$ref") return findLocatedSchemas(value, schemaName);
    const referencedName = value.split("/").at(-1);
    return findLocatedSchemas(schemas[referencedName], referencedName);
  });
}

it("declares only the listed operations as public", () => {
  expect(getNames(operations.filter(({ access }) => access === "public"))).toEqual(
    PUBLIC_OPERATIONS,
  );
});

it("refuses a missing session on every other operation", async () => {
  const selected = operations.filter(({ name }) => !PUBLIC_OPERATIONS.includes(name));
  expect(selected.length).toBeGreaterThan(PUBLIC_OPERATIONS.length);
  expect(await listStatusMismatches(selected, server.api, 401)).toEqual([]);
});

const moderationOperations = operations.filter(({ name }) => name.includes(" /moderation/"));

it("declares exactly the /moderation operations for moderators", () => {
  expect(getNames(operations.filter(({ access }) => access === "moderator"))).toEqual(
    getNames(moderationOperations),
  );
});

it("refuses an ordinary user on every moderation operation", async () => {
  const { api } = await createUser(server);
  expect(await listStatusMismatches(moderationOperations, api, 403)).toEqual([]);
});

it("has coordinates only in the listed response schemas", () => {
  const schemaNames = operations.flatMap(({ responses }) => findLocatedSchemas(responses));
  expect(schemaNames).toContain("OwnWorkerProfile");
  expect(schemaNames.filter((name) => !LOCATED_SCHEMAS.includes(name))).toEqual([]);
});

it("returns a work area only from the owner's own profile", () => {
  const selected = operations.filter(({ responses }) =>
    findLocatedSchemas(responses).includes("OwnWorkerProfile"),
  );
  expect(getNames(selected).filter((name) => !name.includes(" /account/worker-profile"))).toEqual(
    [],
  );
});

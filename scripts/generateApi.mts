import fs from "node:fs/promises";
import { generateEndpoints } from "@rtk-query/codegen-openapi";
import { format, resolveConfig } from "prettier";

const SCHEMA_FILE = "server/openapi.json";
const CONSTRAINTS_FILE = "src/api/generated/constraints.ts";
const CONSTRAINT_KEYWORDS = [
  "minLength",
  "maxLength",
  "minItems",
  "maxItems",
  "minimum",
  "maximum",
  "default",
  "enum",
];

interface JsonSchema {
  enum?: unknown[];
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
}

function pickConstraints(property: JsonSchema): object {
  const keywords = Object.entries(property.anyOf?.[0] ?? property);
  return Object.fromEntries(keywords.filter(([keyword]) => CONSTRAINT_KEYWORDS.includes(keyword)));
}

function mapValues<Value>(
  record: Record<string, Value>,
  transform: (value: Value) => unknown,
): object {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, transform(value)]));
}

/** The enums and the limits of request bodies, so that forms enforce the server's own rules. */
async function generateConstraints(): Promise<void> {
  const document = JSON.parse(await fs.readFile(SCHEMA_FILE, "utf8"));
  const requestBodies = JSON.stringify(
    Object.values<object>(document.paths).flatMap((operations) =>
      Object.values(operations).map((operation) => operation.requestBody),
    ),
  );
  const schemas = Object.entries<JsonSchema>(document.components.schemas);
  const enums = schemas.filter(([, schema]) => schema.enum);
  const inputs = schemas.filter(([name]) => requestBodies.includes(`/${name}"`));

  const source = `
    // Generated from ${SCHEMA_FILE} by \`npm run generate:api\`.
    export const ENUMS = ${JSON.stringify(mapValues(Object.fromEntries(enums), (schema) => schema.enum))} as const;

    export const CONSTRAINTS = ${JSON.stringify(mapValues(Object.fromEntries(inputs), (schema) => mapValues(schema.properties ?? {}, pickConstraints)))} as const;`;
  await fs.writeFile(
    CONSTRAINTS_FILE,
    await format(source, { ...(await resolveConfig(CONSTRAINTS_FILE)), parser: "typescript" }),
  );
}

await generateEndpoints({
  schemaFile: SCHEMA_FILE,
  apiFile: "./src/api/baseApi.ts",
  apiImport: "baseApi",
  outputFile: "./src/api/generated/endpoints.ts",
  exportName: "api",
  hooks: true,
  tag: true,
  useUnknown: true,
  encodePathParams: true,
});
await generateConstraints();

import type { JsonSchema, OpenApiDocument } from "./openApi.mts";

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
export function formatConstraints(document: OpenApiDocument): string {
  const requestBodies = JSON.stringify(
    Object.values(document.paths).flatMap((operations) =>
      Object.values(operations).map((operation) => operation.requestBody),
    ),
  );
  const schemas = Object.entries(document.components.schemas);
  const enums = mapValues(
    Object.fromEntries(schemas.filter(([, schema]) => schema.enum)),
    (schema) => schema.enum,
  );
  const constraints = mapValues(
    Object.fromEntries(schemas.filter(([name]) => requestBodies.includes(`/${name}"`))),
    (schema) => mapValues(schema.properties ?? {}, pickConstraints),
  );

  return `export const ENUMS = ${JSON.stringify(enums)} as const;

    export const CONSTRAINTS = ${JSON.stringify(constraints)} as const;`;
}

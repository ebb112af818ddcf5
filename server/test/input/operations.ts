import fs from "node:fs";

interface Schema {
  $ref?: string;
  properties?: Record<string, unknown>;
}

interface OpenApiOperation {
  operationId: string;
  parameters?: { in: "path" | "query"; name: string }[];
  requestBody?: { content: Record<string, { schema: Schema }> };
}

const document: {
  paths: Record<string, Record<string, OpenApiOperation>>;
  components: { schemas: Record<string, Schema> };
} = JSON.parse(fs.readFileSync(new URL("../../openapi.json", import.meta.url), "utf8"));

function listPropertyNames(schema: Schema = {}) {
  const name = schema.$ref?.split("/").at(-1);
  return Object.keys((name ? document.components.schemas[name] : schema)?.properties ?? {});
}

export const OPERATIONS = Object.entries(document.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { operationId, parameters = [], requestBody }]) => {
    const [mediaType, media] = Object.entries(requestBody?.content ?? {})[0] ?? [];
    const listParameterNames = (location: string) =>
      parameters.filter((parameter) => parameter.in === location).map(({ name }) => name);
    return {
      operationId,
      method: method.toUpperCase(),
      path,
      isMultipart: mediaType === "multipart/form-data",
      pathNames: listParameterNames("path"),
      queryNames: listParameterNames("query"),
      bodyNames: listPropertyNames(media?.schema),
    };
  }),
);

export type Operation = (typeof OPERATIONS)[number];

export interface JsonSchema {
  type?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
}

export interface Operation {
  operationId: string;
  tags: string[];
  parameters?: { name: string; in: "path" | "query" }[];
  requestBody?: object;
}

/** The parts of server/openapi.json that the generators read. */
export interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, JsonSchema> };
}

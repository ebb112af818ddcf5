import { createHash } from "node:crypto";
import fs from "node:fs/promises";
import { generateEndpoints } from "@rtk-query/codegen-openapi";
import { format, resolveConfig } from "prettier";
import { formatConstraints } from "./api/formatConstraints.mts";
import { formatPagedEndpoints } from "./api/formatPagedEndpoints.mts";
import type { OpenApiDocument } from "./api/openApi.mts";

const SCHEMA_FILE = "server/openapi.json";

async function writeGeneratedFile(fileName: string, source: string): Promise<void> {
  const filepath = `src/api/generated/${fileName}`;
  const header = `// Generated from ${SCHEMA_FILE} by \`npm run generate:api\`.\n`;
  const options = { ...(await resolveConfig(filepath)), filepath };
  await fs.writeFile(filepath, await format(header + source, options));
}

const document: OpenApiDocument = JSON.parse(await fs.readFile(SCHEMA_FILE, "utf8"));
const documentHash = createHash("sha256").update(JSON.stringify(document)).digest("hex");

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
await writeGeneratedFile("constraints.ts", formatConstraints(document));
await writeGeneratedFile("pagedEndpoints.ts", formatPagedEndpoints(document));
await writeGeneratedFile(
  "version.ts",
  `export const API_VERSION = "${documentHash.slice(0, 16)}";`,
);

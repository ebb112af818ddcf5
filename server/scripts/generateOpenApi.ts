import fs from "node:fs/promises";
import { routes } from "../src/features/index.ts";
import { createOpenApiDocument } from "../src/http/createOpenApiDocument.ts";

await fs.writeFile(
  new URL("../openapi.json", import.meta.url),
  `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`,
);

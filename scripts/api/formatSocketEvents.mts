import type { OpenApiDocument } from "./openApi.mts";

/** The endpoint generator omits schemas that no route uses. Event names are in `ENUMS`. */
export function formatSocketEvents({ components }: OpenApiDocument): string {
  return Object.entries(components.schemas)
    .filter(([name]) => name.endsWith("EventPayload"))
    .map(([name, { properties = {} }]) => {
      const fields = Object.entries(properties).map(([field, { type }]) => {
        if (type !== "string") throw new Error(`${name}.${field} must have the type "string"`);
        return `${field}: string;`;
      });
      return `export interface ${name} { ${fields.join(" ")} }`;
    })
    .join("\n\n");
}

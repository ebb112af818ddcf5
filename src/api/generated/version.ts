// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "c45190a38954df67";

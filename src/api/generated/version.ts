// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "eaa78df7bc1769a3";

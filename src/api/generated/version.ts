// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "e133a69e5800d3e0";

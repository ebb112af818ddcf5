// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "f025624109df7d76";

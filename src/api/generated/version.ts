// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "accdfeb7934d8397";

// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "08d20226f81a8c39";

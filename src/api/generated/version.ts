// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "ef3897ef47f99129";

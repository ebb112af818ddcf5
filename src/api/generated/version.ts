// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "22bcb9e0183ddb36";

// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "115abc74c02b63d8";

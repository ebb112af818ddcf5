// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "7afdf1b11f739dc3";

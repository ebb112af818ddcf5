// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "24621040c8ce9bbe";

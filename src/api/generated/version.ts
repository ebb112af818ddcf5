// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "76caf0a63f0811ce";

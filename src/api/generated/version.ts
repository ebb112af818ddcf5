// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "04eb48fc7c2223ec";

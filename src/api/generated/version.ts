// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "5b995ed6e9741b82";

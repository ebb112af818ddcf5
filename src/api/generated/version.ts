// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "b5f3d859b0d3740a";

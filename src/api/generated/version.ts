// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "d1ec57331a27af4c";

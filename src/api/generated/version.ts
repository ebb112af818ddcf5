// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "6df8f171bfe9b3b1";

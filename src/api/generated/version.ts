// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "e3d0320c4cc68fa1";

// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "58494b64f7d785b7";

// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "065e059186628b00";

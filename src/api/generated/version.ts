// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "125e0dbddede3684";

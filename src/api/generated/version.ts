// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "240d8f55e2552f15";

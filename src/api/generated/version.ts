// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "34f31be6a7e9ebce";

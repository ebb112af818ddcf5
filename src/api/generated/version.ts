// Generated from server/openapi.json by `npm run generate:api`.
export const API_VERSION = "a91460759ee90f21";

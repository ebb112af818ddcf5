// Generated from server/openapi.json by `npm run generate:api`.
export interface OrderEventPayload {
  order_id: string;
  client_id: string;
  worker_id: string;
}

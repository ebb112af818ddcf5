/** Every error code of the API, with its HTTP status. The app translates the code. */
export const ERROR_STATUSES = {
  malformed_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  own_content: 403,
  account_suspended: 403,
  not_found: 404,
  display_name_required: 409,
  order_state_conflict: 409,
  too_many_requests_open: 409,
  worker_paused: 409,
  worker_deleted: 409,
  order_not_completed: 409,
  order_already_reviewed: 409,
  review_window_closed: 409,
  reply_already_exists: 409,
  decision_conflict: 409,
  reports_changed: 409,
  work_photo_limit_reached: 409,
  user_blocked: 409,
  order_unavailable: 409,
  report_limit_reached: 409,
  payload_too_large: 413,
  photo_too_large: 413,
  invalid_value: 422,
  objectionable_text: 422,
  name_reserved: 422,
  invalid_phone: 422,
  shop_unchanged: 422,
  country_not_supported: 422,
  wrong_code: 422,
  code_expired: 422,
  code_attempts_exhausted: 422,
  outside_service_area: 422,
  own_profile: 422,
  trade_not_offered: 422,
  photo_not_an_image: 422,
  photo_corrupted: 422,
  photo_dimensions_exceeded: 422,
  photo_not_available: 422,
  photo_stale: 422,
  photo_from_future: 422,
  update_required: 426,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  photo_storage_unavailable: 503,
  sms_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

interface ApiErrorOptions extends ErrorOptions {
  field?: string;
  attemptsLeft?: number;
  retryAfterSeconds?: number;
}

/** An expected failure. `message` reaches the client, so it must not contain private data. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly options: ApiErrorOptions = {},
  ) {
    super(message, options);
    this.name = "ApiError";
  }
}

import type {
  Hide,
  ModeratedReview,
  ModeratedUser,
  ModerationDecision,
  ModerationQueueItem,
  Report,
  ReviewPreview,
  Standing,
  WorkerPreview,
} from "@/api/generated/endpoints";

const CREATED_AT = "2027-01-05T09:00:00.000Z";
const REVIEW_TARGET = { target_type: "review", target_id: "review-1" } as const;

export const REVIEW_PREVIEW: ReviewPreview = {
  type: "review",
  id: "review-1",
  is_visible: true,
  trade: "plumber",
  stars: 1,
  comment: "Call my number instead",
  photo_url: "/photos/job.jpg",
  thumbnail_url: "/photos/job.webp",
  created_at: CREATED_AT,
  author: { id: "author-1", display_name: "Rustam" },
  worker: { id: "worker-1", display_name: "Bahodir Karimov" },
  is_worker_active: true,
  reply: null,
  is_reply_removed: false,
};

export const WORKER_PREVIEW: WorkerPreview = {
  type: "worker",
  id: "worker-1",
  is_visible: true,
  display_name: "Bahodir Karimov",
  photo_url: null,
  trades: ["plumber"],
  description: "I fix leaks and replace taps.",
  rating_avg: null,
  rating_count: 0,
  work_photo_urls: [],
  profile_status: "active",
};

export function buildHide(overrides: Partial<Hide> = {}): Hide {
  return {
    target_type: "worker",
    target_id: "worker-1",
    display_name: "Bahodir Karimov",
    photo_url: null,
    shop_type: null,
    created_at: CREATED_AT,
    ...overrides,
  };
}

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    ...REVIEW_TARGET,
    id: "report-1",
    reason: "spam",
    reasons: ["spam"],
    text: "An advert",
    subjects: [],
    automatic_rule: null,
    review_count: null,
    state: "open",
    created_at: CREATED_AT,
    ...overrides,
  };
}

export function buildQueueItem(overrides: Partial<ModerationQueueItem> = {}): ModerationQueueItem {
  return {
    ...REVIEW_TARGET,
    is_priority: false,
    report_count: 1,
    last_reported_at: CREATED_AT,
    reason_counts: [{ reason: "spam", count: 1 }],
    reports: [buildReport()],
    snapshots: [],
    preview: REVIEW_PREVIEW,
    actions: ["dismiss", "remove_review"],
    ...overrides,
  };
}

export function buildDecision(overrides: Partial<ModerationDecision> = {}): ModerationDecision {
  return {
    ...REVIEW_TARGET,
    id: "decision-1",
    action: "remove_review",
    moderator: { id: "moderator-1", display_name: "Nodira" },
    created_at: CREATED_AT,
    undone_at: null,
    can_undo: true,
    reason: "spam",
    comment: null,
    review_count: 1,
    reports: [buildReport({ state: "actioned" })],
    snapshots: [],
    preview: REVIEW_PREVIEW,
    ...overrides,
  };
}

export function buildStanding(overrides: Partial<Standing> = {}): Standing {
  return { restrictions: [], decisions: [], ...overrides };
}

export function buildModeratedReview(overrides: Partial<ModeratedReview> = {}): ModeratedReview {
  return {
    id: "review-1",
    other_party: { id: "author-1", display_name: "Sardor" },
    stars: 5,
    comment: "",
    photo_url: null,
    thumbnail_url: null,
    is_removed: false,
    ordered_at: "2027-01-05T08:58:00.000Z",
    created_at: CREATED_AT,
    ...overrides,
  };
}

export function buildModeratedUser(overrides: Partial<ModeratedUser> = {}): ModeratedUser {
  return {
    id: "worker-1",
    display_name: "Bahodir Karimov",
    photo_url: null,
    created_at: CREATED_AT,
    profile_status: "active",
    is_account_suspended: false,
    earlier_suspension_reason: null,
    received_review_count: 1,
    reviewer_count: 1,
    given_review_count: 0,
    reviewed_worker_count: 0,
    received_reviews: [buildModeratedReview()],
    given_reviews: [],
    open_report_count: 0,
    last_reported_at: null,
    reports: [],
    decisions: [],
    profile_actions: ["require_edit", "suspend_profile"],
    account_actions: ["remove_reviews", "suspend_account"],
    ...overrides,
  };
}

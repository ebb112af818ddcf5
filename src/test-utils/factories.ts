import type {
  Account,
  City,
  GeocodeResult,
  OwnWorkerProfile,
  Place,
  WorkerCard,
  WorkerDetails,
} from "@/api/generated/endpoints";

export const CHILONZOR = { lat: 41.275, lng: 69.204 };

export const TASHKENT: City = {
  id: "tashkent",
  name_uz: "Toshkent",
  name_ru: "Ташкент",
  name_en: "Tashkent",
  lat: 41.312,
  lng: 69.279,
  service_radius_km: 55,
  time_zone: "Asia/Tashkent",
};

export function buildPage<Item>(items: Item[], nextPage: number | null = null) {
  return { items, next_page: nextPage };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  return {
    id: "chilonzor",
    city_id: "tashkent",
    kind: "district",
    name_uz: "Chilonzor",
    name_ru: "Чиланзар",
    name_en: "Chilonzor",
    ...CHILONZOR,
    ...overrides,
  };
}

export function buildGeocodeResult(overrides: Partial<GeocodeResult> = {}): GeocodeResult {
  return {
    label: "Chilonzor 9, Chilonzor",
    name: "Chilonzor 9",
    name_uz: "Chilonzor 9-mavze",
    name_ru: "Чиланзар-9",
    name_en: "Chilonzor 9",
    district: "Chilonzor",
    kind: "neighborhood",
    lat: 41.281,
    lng: 69.197,
    ...overrides,
  };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: "client-1",
    phone: "+998901234567",
    display_name: "Madina",
    ui_lang: "en",
    ui_script: "latin",
    role: "user",
    notifications_enabled: true,
    has_worker_profile: false,
    ...overrides,
  };
}

export function buildWorkerCard(overrides: Partial<WorkerCard> = {}): WorkerCard {
  return {
    id: "worker-1",
    display_name: "Bahodir Karimov",
    photo_url: null,
    trades: ["plumber", "welder"],
    rating_avg: 4.9,
    rating_count: 37,
    distance_km: 2.4,
    phone: "+998900001234",
    job_photo_urls: [],
    price_from: null,
    is_available_now: false,
    available_until: null,
    ...overrides,
  };
}

export function buildWorkerDetails(overrides: Partial<WorkerDetails> = {}): WorkerDetails {
  return {
    ...buildWorkerCard(),
    description: "I fix leaks and replace taps.",
    original_description: "I fix leaks and replace taps.",
    description_lang: "en",
    translation_unavailable: false,
    completed_job_count: 52,
    accepted_job_count: 54,
    working_hours: null,
    is_taking_orders: true,
    is_saved: false,
    is_hidden: false,
    reviewer_count: 34,
    rating_distribution: [33, 4, 0, 0, 0].map((count, index) => ({ stars: 5 - index, count })),
    review_photo_count: 0,
    work_photos: [],
    share_url: "https://usta.test/w/worker-1",
    created_at: "2026-03-15T09:00:00.000Z",
    ...overrides,
  };
}

export function buildOwnWorkerProfile(overrides: Partial<OwnWorkerProfile> = {}): OwnWorkerProfile {
  return {
    user_id: "client-1",
    trades: ["plumber"],
    description: "I fix leaks and replace taps.",
    description_lang: "en",
    area_lat: CHILONZOR.lat,
    area_lng: CHILONZOR.lng,
    area_radius_km: 25,
    show_phone: true,
    photo_url: null,
    working_hours: null,
    price_from: null,
    is_taking_orders: true,
    status: "active",
    is_in_service_area: true,
    rating_avg: null,
    rating_count: 0,
    ...overrides,
  };
}

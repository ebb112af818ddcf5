import { computeDistanceKm, toRadians, type Coordinates } from "../../src/domain/distance.ts";
import { tradeSchema, type Trade } from "../../src/domain/trade.ts";
import type { WeeklyHours } from "../../src/features/hours/schemas.ts";
import type { Place } from "../../src/features/places/schemas.ts";
import { movePoint } from "../movePoint.ts";
import { createDescription, DEMO_WORKER_SENTENCES } from "./descriptionSentences.ts";
import type { Locale } from "./localizedText.ts";
import { DEMO_LOGINS, PISKENT_PLUMBERS } from "./logins.ts";
import { createClientName, createWorkerName } from "./names.ts";
import { Random } from "./random.ts";
import { ALWAYS_OPEN, WORKER_SCHEDULES } from "./schedules.ts";

export interface DemoUser {
  id: string;
  phone: string;
  display_name: string;
  locale: Locale;
}

export interface DemoWorker extends DemoUser {
  trades: Trade[];
  description: string;
  area: Coordinates;
  radiusKm: number;
  isPhoneShown: boolean;
  hasPortrait: boolean;
  reviewCount: number;
  hours: WeeklyHours | null;
  /** The call-out price in soʻm. */
  price: number | null;
}

export interface DemoPeople {
  client: DemoUser;
  worker: DemoWorker;
  moderator: DemoUser;
  otherClients: DemoUser[];
  otherWorkers: DemoWorker[];
}

const CLIENT_COUNT = 180;
const FIRST_WORKER_NUMBER = 1001;
const FIRST_CLIENT_NUMBER = 3001;

const WORKERS_PER_DISTRICT: Record<Trade, number> = {
  plumber: 4,
  electrician: 4,
  welder: 2,
  air_conditioning: 3,
  carpenter: 2,
  painter: 2,
  appliance: 3,
  general_laborer: 2,
  day_laborer: 2,
};

// Coprime with the number of workers in a district, so every trade has workers at night.
const ALWAYS_OPEN_INTERVAL = 5;

const TYPICAL_PRICES: Record<Trade, number> = {
  plumber: 60_000,
  electrician: 60_000,
  welder: 100_000,
  air_conditioning: 120_000,
  carpenter: 80_000,
  painter: 100_000,
  appliance: 70_000,
  general_laborer: 150_000,
  day_laborer: 120_000,
};

const RELATED_TRADES: Record<Trade, Trade[]> = {
  plumber: ["welder", "appliance"],
  electrician: ["air_conditioning", "appliance"],
  welder: ["general_laborer"],
  air_conditioning: ["electrician", "appliance"],
  carpenter: ["painter"],
  painter: ["general_laborer", "carpenter"],
  appliance: ["electrician", "air_conditioning"],
  general_laborer: ["day_laborer", "painter"],
  day_laborer: ["general_laborer"],
};

export function createDemoPhone(number: number): string {
  return `+99890000${String(number).padStart(4, "0")}`;
}

export function listWorkers({ worker, otherWorkers }: DemoPeople): DemoWorker[] {
  return [worker, ...otherWorkers];
}

function findPlace(places: Place[], placeId: string): Place {
  const place = places.find(({ id }) => id === placeId);
  if (!place) throw new Error(`The demo data needs the place "${placeId}"`);
  return place;
}

export function createPeople(places: Place[]): DemoPeople {
  const random = new Random("people");
  const piskent = findPlace(places, "piskent");
  return {
    client: { ...DEMO_LOGINS.client, id: random.createUuid(), locale: "uz" },
    moderator: { ...DEMO_LOGINS.moderator, id: random.createUuid(), locale: "uz" },
    worker: {
      ...DEMO_LOGINS.worker,
      id: random.createUuid(),
      locale: "ru",
      trades: ["plumber", "welder"],
      description: DEMO_WORKER_SENTENCES.map(({ ru }) => ru).join(" "),
      area: movePoint(findPlace(places, "chilonzor"), 0.4, toRadians(60)),
      radiusKm: 25,
      isPhoneShown: true,
      hasPortrait: true,
      reviewCount: 38,
      hours: ALWAYS_OPEN,
      price: 50_000,
    },
    otherClients: Array.from({ length: CLIENT_COUNT }, (_, index) => {
      const locale = pickLocale(random, 0.12);
      return {
        id: random.createUuid(),
        phone: createDemoPhone(FIRST_CLIENT_NUMBER + index),
        display_name: createClientName(random, locale),
        locale,
      };
    }),
    otherWorkers: [
      ...Object.values(PISKENT_PLUMBERS).map((plumber) =>
        createPiskentPlumber(random, plumber, movePoint(piskent, plumber.distanceKm, 0)),
      ),
      ...createLocalWorkers(random, places, piskent),
    ],
  };
}

function pickLocale(random: Random, englishShare: number): Locale {
  if (random.getBoolean(englishShare)) return "en";
  if (random.getBoolean(0.33)) return "ru";
  return random.getBoolean(0.2) ? "uzCyrillic" : "uz";
}

function createPiskentPlumber(
  random: Random,
  { display_name, phone }: Pick<DemoUser, "display_name" | "phone">,
  area: Coordinates,
): DemoWorker {
  return {
    id: random.createUuid(),
    phone,
    display_name,
    locale: "uz",
    trades: ["plumber"],
    description: createDescription(random, ["plumber"], "uz"),
    area,
    radiusKm: 25,
    isPhoneShown: true,
    hasPortrait: true,
    reviewCount: random.getInteger(4, 9),
    hours: ALWAYS_OPEN,
    price: 40_000,
  };
}

/** No plumber among them serves Piskent, which is reserved for the two at known distances. */
function createLocalWorkers(random: Random, places: Place[], piskent: Place): DemoWorker[] {
  const assignments = places.flatMap((place) =>
    tradeSchema.options
      .filter((trade) => place !== piskent || trade !== "plumber")
      .flatMap((trade) =>
        Array.from({ length: place.kind === "town" ? 1 : WORKERS_PER_DISTRICT[trade] }, () => ({
          place,
          trade,
        })),
      ),
  );
  const usedNames = new Set<string>();

  return assignments.map(({ place, trade }, index) => {
    const locale = pickLocale(random, 0.04);
    let displayName = createWorkerName(random, locale);
    while (usedNames.has(displayName)) displayName = createWorkerName(random, locale);
    usedNames.add(displayName);

    const trades = random.getBoolean(0.35)
      ? [trade, random.pickItem(RELATED_TRADES[trade])]
      : [trade];
    const area = random.getPointNear(place, 0.7, 3);
    const radiiKm = [10, 15, 20, 25, 25, 25, 30, 40, 50].filter(
      (radiusKm) => trade !== "plumber" || radiusKm < computeDistanceKm(area, piskent),
    );
    return {
      id: random.createUuid(),
      phone: createDemoPhone(FIRST_WORKER_NUMBER + index),
      display_name: displayName,
      locale,
      trades,
      description: createDescription(random, trades, locale),
      area,
      radiusKm: random.pickItem(radiiKm),
      isPhoneShown: random.getBoolean(0.88),
      hasPortrait: random.getBoolean(0.55),
      reviewCount: random.pickItem([0, 0, 1, 2, 3, 3, 3, 4, 4, 4, 5, 5, 6, 7, 8, 9, 12, 17]),
      hours: index % ALWAYS_OPEN_INTERVAL === 0 ? ALWAYS_OPEN : random.pickItem(WORKER_SCHEDULES),
      price: random.getBoolean(0.7)
        ? TYPICAL_PRICES[trade] + random.getInteger(-2, 4) * 10_000
        : null,
    };
  });
}

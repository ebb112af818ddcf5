import { computeDistanceKm } from "../../src/domain/distance.ts";
import type { Trade } from "../../src/domain/trade.ts";
import type { OrderState } from "../../src/features/orders/schemas.ts";
import { getCyclicItem, getLastItem } from "../collections.ts";
import { listWorkers, type DemoPeople, type DemoUser, type DemoWorker } from "./createPeople.ts";
import { JOBS } from "./jobTexts.ts";
import { getLanguage } from "./localizedText.ts";
import { Random } from "./random.ts";
import { createComment, createReply } from "./reviewTexts.ts";

interface OrderPlan {
  client: DemoUser;
  worker: DemoWorker;
  trade: Trade;
  /** Selects the job's texts and the scene of its photo. */
  jobIndex: number;
  state: OrderState;
  ageHours: number;
  stars?: number;
  /** The worker accepted the order and then ended it. Its client has not seen that. */
  isWithdrawn?: boolean;
}

interface DemoReview {
  id: string;
  photoId: string;
  stars: number;
  comment: string;
  reply: string | null;
}

export interface DemoOrder extends OrderPlan {
  id: string;
  note: string;
  review: DemoReview | null;
}

export const PADDED_REVIEW_COUNT = 4;
const HOURS_PER_DAY = 24;
const HISTORY_DAYS = 300;

const STAR_DISTRIBUTIONS = {
  excellent: [5, 5, 5, 5, 5, 5, 5, 4],
  good: [5, 5, 5, 5, 5, 4, 4, 4, 3],
  mixed: [5, 5, 5, 4, 4, 4, 3, 3, 2, 1],
};

export function createOrders(people: DemoPeople): DemoOrder[] {
  const random = new Random("orders");
  const plans = [
    ...planLoginOrders(people),
    ...listWorkers(people).flatMap((worker) => planHistory(random, worker, people)),
    ...planPaddedRating(people),
  ];
  return plans.map((plan) => {
    const job = getCyclicItem(JOBS[plan.trade], plan.jobIndex);
    const language = getLanguage(plan.client.locale);
    const { stars = 5 } = plan;
    const review = {
      id: random.createUuid(),
      photoId: random.createPhotoId(),
      stars,
      comment: createComment(random, job, stars, language),
      reply: createReply(random, stars, getLanguage(plan.worker.locale)),
    };
    return {
      ...plan,
      id: random.createUuid(),
      note: job.note[language],
      review: plan.state === "reviewed" ? review : null,
    };
  });
}

/** The worker of `trade` nearest to the demo worker, among those with a public number and reviews. */
export function findNeighbour({ worker, otherWorkers }: DemoPeople, trade: Trade): DemoWorker {
  const getDistanceKm = ({ area }: DemoWorker): number => computeDistanceKm(area, worker.area);
  const candidates = otherWorkers.filter(
    (other) => other.trades[0] === trade && other.isPhoneShown && other.reviewCount >= 3,
  );
  return getCyclicItem(
    candidates.sort((left, right) => getDistanceKm(left) - getDistanceKm(right)),
    0,
  );
}

function planLoginOrders(people: DemoPeople): OrderPlan[] {
  const planClientOrder = (trade: Trade, state: OrderState, ageHours: number): OrderPlan => ({
    client: people.client,
    worker: findNeighbour(people, trade),
    trade,
    jobIndex: 0,
    state,
    ageHours,
  });
  const planWorkerOrder = (jobIndex: number, state: OrderState, ageHours: number): OrderPlan => ({
    client: getCyclicItem(people.otherClients, jobIndex),
    worker: people.worker,
    trade: "plumber",
    jobIndex,
    state,
    ageHours,
  });
  return [
    planClientOrder("electrician", "requested", 0.5),
    planClientOrder("air_conditioning", "accepted", 20),
    planClientOrder("painter", "completed", 3 * HOURS_PER_DAY),
    { ...planClientOrder("welder", "cancelled", 30), isWithdrawn: true },
    planClientOrder("day_laborer", "declined", 48 * HOURS_PER_DAY),
    planClientOrder("appliance", "reviewed", (HISTORY_DAYS + 10) * HOURS_PER_DAY),
    planClientOrder("carpenter", "reviewed", (HISTORY_DAYS + 25) * HOURS_PER_DAY),
    planWorkerOrder(0, "requested", 0.2),
    planWorkerOrder(1, "accepted", 5),
    planWorkerOrder(3, "accepted", 9 * HOURS_PER_DAY),
  ];
}

/** One client's 5-star reviews, within days, of a worker in an outlying town. They end the list. */
function planPaddedRating({ otherClients, otherWorkers }: DemoPeople): OrderPlan[] {
  const worker = getCyclicItem(otherWorkers, otherWorkers.length - 2);
  return Array.from({ length: PADDED_REVIEW_COUNT }, (_, index) => ({
    client: getLastItem(otherClients),
    worker,
    trade: getCyclicItem(worker.trades, 0),
    jobIndex: index,
    state: "reviewed",
    ageHours: 2 * HOURS_PER_DAY - index,
  }));
}

/** Newest first. Consecutive reviews show different jobs, so the photos on a card differ. */
function planHistory(random: Random, worker: DemoWorker, people: DemoPeople): OrderPlan[] {
  const { excellent, good, mixed } = STAR_DISTRIBUTIONS;
  const starDistribution =
    worker === people.worker
      ? [...excellent, ...excellent, ...good]
      : random.pickItem([excellent, excellent, good, good, mixed]);
  const unreviewedStates = Array.from({ length: Math.floor(worker.reviewCount / 3) }, () =>
    random.pickItem<OrderState>(["completed", "completed", "completed", "declined", "cancelled"]),
  );
  const states = [...Array<OrderState>(worker.reviewCount).fill("reviewed"), ...unreviewedStates];
  const firstJobIndex = random.getInteger(0, 3);
  const firstClientIndex = random.getInteger(0, people.otherClients.length - 1);
  const intervalDays = Math.min(25, (HISTORY_DAYS - 2) / states.length);

  return states.map((state, index) => ({
    // The client of the second-newest job is a repeat client, from the sixth-newest.
    client: getCyclicItem(people.otherClients, firstClientIndex + (index === 5 ? 1 : index)),
    worker,
    // Every fourth job is in the worker's second trade, if there is one.
    trade: getCyclicItem(worker.trades, index % 4 === 3 ? 1 : 0),
    jobIndex: firstJobIndex + index + Math.floor(index / 4),
    state,
    ageHours: (2 + (index + random.getNumber()) * intervalDays) * HOURS_PER_DAY,
    stars: random.pickItem(starDistribution),
  }));
}

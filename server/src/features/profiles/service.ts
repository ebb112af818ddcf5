import type { Context } from "../../context.ts";
import type { Coordinates } from "../../domain/distance.ts";
import { ApiError } from "../../domain/errors.ts";
import type { Language } from "../../domain/language.ts";
import { selectJobCounts } from "../orders/repository.ts";
import { selectEnabledCities } from "../places/repository.ts";
import { computeRating } from "../reviews/ratingService.ts";
import { selectReviewTotals } from "../reviews/repository.ts";
import { localizeDescription } from "../translations/service.ts";
import { workingHoursColumn } from "../workers/repository.ts";
import { toLocatedWorkerCard } from "../workers/workerCard.ts";
import { selectActiveWorker } from "./repository.ts";
import type { WorkerDetails } from "./schemas.ts";
import { getShareUrl } from "./shareUrl.ts";
import { listWorkPhotos } from "./workPhotoService.ts";

interface ProfileRequest {
  workerId: string;
  /** Null for a reader without an account. */
  viewerId: string | null;
  centre: Coordinates | null;
  language: Language;
}

export async function getWorkerDetails(
  context: Context,
  { workerId, viewerId, centre, language }: ProfileRequest,
): Promise<WorkerDetails> {
  const { pool, settings } = context;
  const now = context.clock.now();
  const [worker, jobCounts, reviewTotals, rating, workPhotos, cities] = await Promise.all([
    selectActiveWorker(pool, { workerId, viewerId }),
    selectJobCounts(pool, workerId, now),
    selectReviewTotals(pool, { workerId, viewerId }),
    computeRating(pool, workerId),
    listWorkPhotos(pool, workerId),
    selectEnabledCities(pool),
  ]);
  if (!worker) throw new ApiError("not_found", "worker not found");

  return {
    ...toLocatedWorkerCard(worker, { centre, cities, now }),
    ...(await localizeDescription(context, worker, language)),
    ...jobCounts,
    ...reviewTotals,
    phone: worker.phone ?? worker.shared_phone,
    working_hours: workingHoursColumn.parse(worker.working_hours),
    is_taking_orders: worker.is_taking_orders,
    is_saved: worker.is_saved,
    is_hidden: worker.is_hidden,
    rating_distribution: rating.distribution,
    work_photos: workPhotos,
    share_url: getShareUrl(settings, workerId),
    created_at: worker.created_at,
  };
}

import { z } from "zod";
import { selectRows, type Database } from "../../database/queries.ts";
import type { Page } from "../../domain/paging.ts";
import type { Session } from "../auth/sessionService.ts";
import { getPhotoIdFromUrl, getThumbnailUrl } from "../photos/photoFiles.ts";
import type { WorkerCard } from "../workers/workerCard.ts";

/** Removes from a page of cards the job photos of review authors whom the viewer has hidden. */
export async function omitHiddenJobPhotos<Card extends WorkerCard>(
  database: Database,
  viewer: Session,
  page: Page<Card>,
): Promise<Page<Card>> {
  if (!viewer.hasHiddenAuthors) return page;
  const photoIds = page.items.flatMap((card) => card.job_photo_urls.map(getPhotoIdFromUrl));
  if (photoIds.length === 0) return page;

  const rows = await selectRows(
    database,
    z.object({ photo_id: z.string() }),
    `SELECT photo_id FROM reviews
     STRAIGHT_JOIN hides ON hides.user_id = :viewerId
       AND target_type = 'review_author' AND target_id = reviews.author_id
     WHERE photo_id IN (:photoIds)`,
    { viewerId: viewer.userId, photoIds },
  );
  const hiddenUrls = new Set(rows.map((row) => getThumbnailUrl(row.photo_id)));
  const items = page.items.map((card) => ({
    ...card,
    job_photo_urls: card.job_photo_urls.filter((url) => !hiddenUrls.has(url)),
  }));
  return { ...page, items };
}

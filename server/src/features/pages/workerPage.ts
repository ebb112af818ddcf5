import type { Context } from "../../context.ts";
import {
  fillPlaceholders,
  PAGE_TEXTS,
  toLanguage,
  type PageLocale,
} from "../../http/pages/locales.ts";
import { omitPhoneNumbers } from "../../domain/omitPhoneNumbers.ts";
import { renderPage } from "../../http/pages/renderPage.ts";
import { getCyrillicDescription } from "../../shared/getCyrillicDescription.ts";
import type { PhotoSize } from "../photos/schemas.ts";
import { getWorkerDetails } from "../profiles/service.ts";
import { toPublicUrl } from "../profiles/shareUrl.ts";
import { selectWorkerReviews } from "../reviews/repository.ts";
import { toReview } from "../reviews/reviewRow.ts";
import { renderStoreLinks, STORE_LINK_STYLES } from "./storeLinks.ts";
import { renderWorkerContent, WORKER_PAGE_STYLES } from "./workerPageTemplate.ts";

const REVIEW_COUNT = 5;
/** The app's scheme. It opens the app from this page, where an App Link would only reload it. */
const APP_URL_PREFIX = "yaqinusta://w/";

function toSizedUrl(photoUrl: string | null | undefined, size: PhotoSize): string | null {
  return photoUrl ? `${photoUrl}?size=${size}` : null;
}

function formatRating(average: number, count: number, locale: PageLocale): string {
  const { reviewCount } = PAGE_TEXTS[locale].sharing;
  const forms: Partial<Record<Intl.LDMLPluralRule, string>> = reviewCount;
  const form = forms[new Intl.PluralRules(locale).select(count)] ?? reviewCount.other;
  const averageText = average.toLocaleString(locale, { minimumFractionDigits: 1 });
  return `★ ${averageText} · ${fillPlaceholders(form, { count })}`;
}

/**
 * Throws `not_found` unless the profile is active. The page needs no account, so it also omits the
 * phone numbers that users typed into their texts.
 */
export async function renderWorkerPage(
  context: Context,
  workerId: string,
  locale: PageLocale,
): Promise<string> {
  const { pool, settings } = context;
  const language = toLanguage(locale);
  const texts = PAGE_TEXTS[locale].sharing;
  const [worker, reviewRows] = await Promise.all([
    getWorkerDetails(context, { workerId, viewerId: null, centre: null, language }),
    selectWorkerReviews(pool, { workerId, viewerId: null, page: 1 }),
  ]);

  const name = omitPhoneNumbers(worker.display_name);
  const trades = worker.trades.map((trade) => texts.trades[trade]).join(" · ");
  const rating =
    worker.rating_avg === null
      ? texts.noReviews
      : formatRating(worker.rating_avg, worker.rating_count, locale);
  const description = locale === "uz-Cyrl" ? getCyrillicDescription(worker) : worker.description;
  const isConverted = description !== worker.original_description;
  const reviews = reviewRows.slice(0, REVIEW_COUNT).map((row) => toReview(row, null));
  const previewImagePath = worker.photo_url ?? worker.work_photos[0]?.photo_url;

  return renderPage({
    locale,
    title: name,
    styles: WORKER_PAGE_STYLES + STORE_LINK_STYLES,
    preview: {
      description: `${trades} · ${rating}`,
      url: worker.share_url,
      imageUrl: previewImagePath ? toPublicUrl(settings, previewImagePath) : null,
    },
    content: renderWorkerContent({
      texts,
      name,
      trades,
      rating,
      photoUrl: toSizedUrl(worker.photo_url, "tile"),
      coverUrl: toSizedUrl(worker.work_photos[0]?.photo_url, "cover"),
      description: omitPhoneNumbers(description),
      originalDescription: isConverted ? omitPhoneNumbers(worker.original_description) : null,
      conversionNote:
        worker.description_lang === language ? texts.transliterated : texts.translated,
      reviews: reviews.map(({ stars, author, comment, photo_url }) => ({
        stars,
        author: omitPhoneNumbers(author?.display_name ?? texts.deletedUser),
        comment: omitPhoneNumbers(comment),
        photoUrl: toSizedUrl(photo_url, "tile"),
      })),
      appUrl: APP_URL_PREFIX + workerId,
      storeLinks: renderStoreLinks(settings, texts),
    }),
  });
}

import type { TFunction } from "i18next";
import type { Review } from "@/api/generated/endpoints";
import { formatUserName } from "@/features/account/formatUserName";

export function formatPhotoCaption(t: TFunction, author: Review["author"]): string {
  return t("reviews.photoBy", { name: formatUserName(t, author) });
}

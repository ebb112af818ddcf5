import type { TFunction } from "i18next";

/** The API gives null in place of a user whose account has been deleted. */
export function formatUserName(
  t: TFunction,
  user: { display_name: string | null } | null | undefined,
): string {
  return user?.display_name ?? t("common.deletedUser");
}

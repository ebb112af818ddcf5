import type { Preview } from "../reports/previewSchemas.ts";
import { getConcernedUserIds } from "../reports/service.ts";
import { ACTIONS_BY_TARGET_TYPE, type Action, type Decision } from "./schemas.ts";

export function isOwnContent(preview: Preview | null, moderatorId: string): boolean {
  return getConcernedUserIds(preview).includes(moderatorId);
}

export function listAllowedActions(preview: Preview | null, moderatorId: string): Action[] {
  if (isOwnContent(preview, moderatorId)) return [];
  if (!preview?.is_visible) return ["dismiss"];
  const hasReply = preview.type === "review" && preview.reply && !preview.is_reply_removed;
  return ACTIONS_BY_TARGET_TYPE[preview.type].filter(
    (action) => action !== "remove_reply" || hasReply,
  );
}

/** While a decision keeps its target invisible, the earlier decisions on that target are fixed. */
export function canUndoDecision(
  { action, undone_at }: Pick<Decision, "action" | "undone_at">,
  preview: Preview | null,
  moderatorId: string,
): boolean {
  if (undone_at || !preview || isOwnContent(preview, moderatorId)) return false;
  return preview.is_visible || (action !== "dismiss" && action !== "remove_reply");
}

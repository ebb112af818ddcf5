import type { HideInput, UserName } from "@/api/generated/endpoints";

export type MenuTarget =
  | {
      type: "worker" | "shop";
      id: string;
      name: string;
      isHidden?: boolean;
      /** The work photo that a report is about. */
      photoUrl?: string;
    }
  | { type: "review"; id: string; author: UserName | null; hasReply?: boolean }
  | { type: "order"; id: string; otherParty: UserName | null; isBlocked?: boolean };

export type HideTarget = HideInput & { display_name: string };

/** One user can be hidden both as a worker and as an author, so the id alone is not unique. */
export function getTargetKey(target: { target_type: string; target_id: string }): string {
  return `${target.target_type}:${target.target_id}`;
}

/** A review is hidden through its author. Null when that is a deleted user or `viewerId`. */
export function getHideTarget(target: MenuTarget, viewerId: string | undefined): HideTarget | null {
  if (target.type === "order") return null;
  if (target.type !== "review")
    return { target_type: target.type, target_id: target.id, display_name: target.name };

  const { author } = target;
  if (!author || author.id === viewerId) return null;
  return { target_type: "review_author", target_id: author.id, display_name: author.display_name };
}

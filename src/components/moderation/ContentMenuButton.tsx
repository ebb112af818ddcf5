import type { ReactElement } from "react";

export type MenuTarget =
  | { type: "worker" | "shop"; id: string; name: string }
  | { type: "review"; id: string; author: { id: string; display_name: string } | null };

interface ContentMenuButtonProps {
  target: MenuTarget;
  /** Called when the target itself has been hidden, so that its screen can close. */
  onHidden?(): void;
}

export function ContentMenuButton(_props: ContentMenuButtonProps): ReactElement | null {
  return null;
}

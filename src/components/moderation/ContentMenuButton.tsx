import Ellipsis from "lucide-react-native/icons/ellipsis";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, type IconButtonProps } from "@/components/ui/IconButton";
import { useShowSheet } from "@/components/ui/SheetHost";
import { useIsCurrentUser } from "@/features/account/useAccount";
import type { MenuTarget } from "@/features/moderation/targets";
import { BlockSheet } from "./BlockSheet";
import { ContentMenuSheet } from "./ContentMenuSheet";
import { ReportSheet } from "./ReportSheet";

interface ContentMenuButtonProps {
  target: MenuTarget;
  /** Called when the target itself has been hidden, so that its screen can close. */
  onHidden?(): void;
  variant?: IconButtonProps["variant"];
}

/** Opens Report, and Hide or Block. It renders nothing for the user's own profile or a deleted party. */
export function ContentMenuButton({
  target,
  onHidden,
  variant,
}: ContentMenuButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const showSheet = useShowSheet();
  const isOwnProfile = useIsCurrentUser(target.id);
  // A list can recycle this row while a sheet is open, so the sheets keep the target that was pressed.
  const [pressedTarget, setPressedTarget] = useState<MenuTarget | null>(null);
  const [openSheet, setOpenSheet] = useState<"menu" | "block" | null>(null);
  if (isOwnProfile || (target.type === "order" && !target.otherParty)) return null;

  const isReview = target.type === "review";
  const closeSheet = (sheet: typeof openSheet) =>
    setOpenSheet((current) => (current === sheet ? null : current));

  function openReport(reportTarget: MenuTarget): void {
    setOpenSheet(null);
    showSheet((props) => <ReportSheet {...props} target={reportTarget} />);
  }

  return (
    <>
      <IconButton
        icon={isReview ? EllipsisVertical : Ellipsis}
        variant={variant ?? (isReview ? "plain" : "outline")}
        color={isReview && !variant ? "textSecondary" : undefined}
        label={t(isReview ? "moderation.menu.reviewActions" : "moderation.menu.actions")}
        onPress={() => {
          setPressedTarget(target);
          setOpenSheet("menu");
        }}
      />
      {pressedTarget && (
        <>
          <ContentMenuSheet
            target={pressedTarget}
            isOpen={openSheet === "menu"}
            onClose={() => closeSheet("menu")}
            onReport={() => openReport(pressedTarget)}
            onBlock={() => setOpenSheet("block")}
            onHidden={isReview ? undefined : onHidden}
          />
          {pressedTarget.type === "order" && pressedTarget.otherParty && (
            <BlockSheet
              user={pressedTarget.otherParty}
              isOpen={openSheet === "block"}
              onClose={() => closeSheet("block")}
            />
          )}
        </>
      )}
    </>
  );
}

import type { TFunction } from "i18next";
import Ban from "lucide-react-native/icons/ban";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Flag from "lucide-react-native/icons/flag";
import UserRoundCheck from "lucide-react-native/icons/user-round-check";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet, type SheetControlProps } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { ListGroup, ListRow } from "@/components/ui/ListGroup";
import { formatUserName } from "@/features/account/formatUserName";
import { useAccount } from "@/features/account/useAccount";
import { getHideTarget, type MenuTarget } from "@/features/moderation/targets";
import { useBlockActions } from "@/features/moderation/useBlockActions";
import { useHideActions } from "@/features/moderation/useHideActions";

interface ContentMenuSheetProps extends SheetControlProps {
  target: MenuTarget;
  onReport(): void;
  onBlock(): void;
  onHidden?(): void;
}

function formatTitle(t: TFunction, target: MenuTarget): string {
  if (target.type === "order") return formatUserName(t, target.otherParty);
  if (target.type !== "review") return target.name;
  return t("moderation.menu.reviewBy", { name: formatUserName(t, target.author) });
}

/** The row under Report: Hide, Unhide, Block or Unblock. */
function useSecondRow({
  target,
  onBlock,
  onHidden,
}: ContentMenuSheetProps): ComponentProps<typeof ListRow> | null {
  const { t } = useTranslation();
  const { hideTarget, unhideTarget } = useHideActions();
  const { unblockUser } = useBlockActions();
  const targetToHide = getHideTarget(target, useAccount()?.id);

  if (target.type === "order") {
    const { otherParty, isBlocked } = target;
    if (isBlocked && otherParty) {
      return {
        icon: UserRoundCheck,
        label: t("moderation.block.unblock"),
        description: t("moderation.menu.unblockHint"),
        onPress: () => unblockUser(otherParty),
      };
    }
    return {
      icon: Ban,
      label: t("moderation.block.block"),
      description: t("moderation.menu.blockHint"),
      onPress: onBlock,
    };
  }
  if (!targetToHide) return null;
  if (target.type !== "review" && target.isHidden) {
    return {
      icon: Eye,
      label: t("moderation.hidden.unhide"),
      description: t("moderation.menu.unhideHint"),
      onPress: () => unhideTarget(targetToHide),
    };
  }
  return {
    icon: EyeOff,
    label: t(target.type === "review" ? "moderation.menu.hideAuthor" : "moderation.menu.hide"),
    description: t(`moderation.menu.hideHint.${target.type}`),
    onPress() {
      void hideTarget(targetToHide);
      onHidden?.();
    },
  };
}

export function ContentMenuSheet(props: ContentMenuSheetProps): ReactElement {
  const { target, isOpen, onClose, onReport } = props;
  const { t } = useTranslation();
  const secondRow = useSecondRow(props);

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={formatTitle(t, target)}>
      <ListGroup isPlain>
        <ListRow
          icon={Flag}
          tone="danger"
          label={t("moderation.report")}
          description={t("moderation.menu.reportHint")}
          trailingIcon={null}
          onPress={onReport}
        />
        {secondRow && (
          <ListRow
            {...secondRow}
            trailingIcon={null}
            onPress={() => {
              // The row stays pressable while the sheet slides out.
              if (!isOpen) return;
              onClose();
              secondRow.onPress();
            }}
          />
        )}
      </ListGroup>
      <Button label={t("common.cancel")} variant="plain" size="small" onPress={onClose} />
    </BottomSheet>
  );
}

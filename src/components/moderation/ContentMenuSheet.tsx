import EyeOff from "lucide-react-native/icons/eye-off";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet, type SheetControlProps } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { ListGroup, ListRow } from "@/components/ui/ListGroup";
import { formatUserName } from "@/features/account/formatUserName";
import { useAccount } from "@/features/account/useAccount";
import { getHideTarget, type MenuTarget } from "@/features/moderation/targets";
import { useHideActions } from "@/features/moderation/useHideActions";

interface ContentMenuSheetProps extends SheetControlProps {
  target: MenuTarget;
  onReport(): void;
  onHidden?(): void;
}

export function ContentMenuSheet({
  target,
  isOpen,
  onClose,
  onReport,
  onHidden,
}: ContentMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const { hideTarget } = useHideActions();
  const targetToHide = getHideTarget(target, useAccount()?.id);
  const title =
    target.type === "review"
      ? t("moderation.menu.reviewBy", {
          name: formatUserName(t, target.author),
        })
      : target.name;

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={title}>
      <ListGroup>
        <ListRow
          icon={Flag}
          tone="danger"
          label={t("moderation.report")}
          description={t("moderation.menu.reportHint")}
          trailingIcon={null}
          onPress={onReport}
        />
        {targetToHide && (
          <ListRow
            icon={EyeOff}
            label={t(
              target.type === "review" ? "moderation.menu.hideAuthor" : "moderation.menu.hide",
            )}
            description={t(`moderation.menu.hideHint.${target.type}`)}
            trailingIcon={null}
            onPress={() => {
              // The row stays pressable while the sheet slides out.
              if (!isOpen) return;
              onClose();
              void hideTarget(targetToHide);
              onHidden?.();
            }}
          />
        )}
      </ListGroup>
      <Button label={t("common.cancel")} variant="plain" size="small" onPress={onClose} />
    </BottomSheet>
  );
}

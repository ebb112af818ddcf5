import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "./ConfirmSheet";

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  onDiscard?(): void;
}

/** Asks before the screen is left, by any route, while `hasChanges` is true. */
export function UnsavedChangesGuard({
  hasChanges,
  onDiscard,
}: UnsavedChangesGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    if (!blockedAction) return;
    onDiscard?.();
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t("common.discard.title")}
      description={t("common.discard.description")}
      confirmLabel={t("common.discard.confirm")}
      cancelLabel={t("common.discard.cancel")}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}

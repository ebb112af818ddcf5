import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNameForm } from "../../features/settings/useNameForm";
import { TextField } from "../form/TextField";
import { FailureBanner } from "../ui/Banner";
import { BottomSheet, type SheetControlProps } from "../ui/BottomSheet";
import { Button } from "../ui/Button";

export function NameSheet({ isOpen, onClose }: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const { control, submit, isSubmitting, error, hasChanges, discardChanges } = useNameForm(onClose);

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      isDismissLocked={hasChanges}
      title={t("settings.name.title")}
      description={t("auth.profile.description")}
    >
      <TextField
        control={control}
        name="displayName"
        label={t("auth.profile.name")}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <FailureBanner error={error} />
      <Button label={t("common.save")} isLoading={isSubmitting} onPress={submit} />
      <Button
        label={t("common.cancel")}
        variant="plain"
        size="small"
        onPress={() => {
          discardChanges();
          onClose();
        }}
      />
    </BottomSheet>
  );
}

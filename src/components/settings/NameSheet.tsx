import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useNameForm } from "../../features/settings/useNameForm";
import { FormSheet } from "../form/FormSheet";
import { TextField } from "../form/TextField";
import { type SheetControlProps } from "../ui/BottomSheet";

export function NameSheet({ isOpen, onClose }: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const form = useNameForm(onClose);

  return (
    <FormSheet
      form={form}
      isOpen={isOpen}
      onClose={onClose}
      submitLabel={t("common.save")}
      title={t("settings.name.title")}
      description={t("auth.profile.description")}
    >
      <TextField
        control={form.control}
        name="displayName"
        label={t("auth.profile.name")}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormSheet } from "@/components/form/FormSheet";
import { TextField } from "@/components/form/TextField";
import { type SheetControlProps } from "@/components/ui/BottomSheet";
import { useNameForm } from "@/features/settings/useNameForm";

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
        submitError={form.error}
        label={t("auth.profile.name")}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormSheet } from "@/components/form/FormSheet";
import { PhoneField } from "@/components/form/PhoneField";
import type { SheetControlProps } from "@/components/ui/BottomSheet";
import { useUserLookupForm } from "@/features/moderation/useUserLookupForm";

export function UserLookupSheet({ isOpen, onClose }: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const form = useUserLookupForm(onClose);

  return (
    <FormSheet
      form={form}
      isOpen={isOpen}
      onClose={onClose}
      title={t("moderation.lookup.title")}
      description={t("moderation.lookup.description")}
      submitLabel={t("moderation.lookup.submit")}
    >
      <PhoneField control={form.control} name="phone" label={t("moderation.lookup.phone")} />
    </FormSheet>
  );
}

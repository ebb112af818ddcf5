import { YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SegmentedField } from "@/components/form/SegmentedField";
import { SwitchField } from "@/components/form/SwitchField";
import { TextField } from "@/components/form/TextField";
import { WeeklyHoursField } from "@/components/hours/WeeklyHoursField";
import type { WorkerSection } from "@/features/workerSetup/sections";
import type { WorkerFormControl } from "@/features/workerSetup/useWorkerForm";
import { PROFILE_LIMITS } from "@/features/workerSetup/workerForm";
import { useLanguageOptions } from "@/i18n/languages";
import { GAP } from "@/theme/metrics";
import { ProfilePhotoField } from "./ProfilePhotoField";
import { TradesField } from "./TradesField";
import { WorkAreaField } from "./WorkAreaField";

interface SectionFieldsProps {
  section: WorkerSection;
  control: WorkerFormControl;
  submitError: unknown;
  /** The app was killed while the camera was open. */
  wasInterrupted: boolean;
}

/** The fields of one section, the same in the first setup and in a later edit. */
export function SectionFields({
  section,
  control,
  submitError,
  wasInterrupted,
}: SectionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const languageOptions = useLanguageOptions();
  const hasHours = useWatch({ control, name: "hours" }) !== null;

  switch (section) {
    case "photo":
      return <ProfilePhotoField control={control} wasInterrupted={wasInterrupted} />;
    case "trades":
      return <TradesField control={control} />;
    case "area":
      return <WorkAreaField control={control} />;
    case "description":
      return (
        <YStack gap={GAP}>
          <TextField
            control={control}
            name="description"
            label={t("workerSetup.description.label")}
            placeholder={t("workerSetup.description.placeholder")}
            characterLimit={PROFILE_LIMITS.description.maxLength}
            submitError={submitError}
            multiline
            style={{ minHeight: 156 }}
          />
          <SegmentedField
            control={control}
            name="descriptionLanguage"
            label={t("workerSetup.description.language")}
            hint={t("workerSetup.description.languageHint")}
            options={languageOptions}
          />
        </YStack>
      );
    case "hours":
      return (
        <WeeklyHoursField
          control={control}
          name="hours"
          label={t("workerSetup.hours.label")}
          hint={t(hasHours ? "workerSetup.hours.hint" : "workerSetup.hours.unlistedHint")}
        />
      );
    case "price":
      return (
        <TextField
          control={control}
          name="price"
          label={t("workerSetup.price.label")}
          placeholder={t("common.optional")}
          hint={t("workerSetup.price.hint")}
          keyboardType="number-pad"
        />
      );
    case "phone":
      return (
        <SwitchField
          control={control}
          name="showPhone"
          label={t("workerSetup.phone.label")}
          description={t("workerSetup.phone.hint")}
        />
      );
  }
}

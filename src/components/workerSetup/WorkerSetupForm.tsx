import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { OwnWorkerProfile } from "@/api/generated/endpoints";
import { ChipsField } from "@/components/form/ChipsField";
import { SegmentedField } from "@/components/form/SegmentedField";
import { SwitchField } from "@/components/form/SwitchField";
import { TextField } from "@/components/form/TextField";
import { Banner, FailureBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import { listTradeOptions, TRADES } from "@/features/trades/trades";
import { useWorkerForm } from "@/features/workerSetup/useWorkerForm";
import { PROFILE_LIMITS } from "@/features/workerSetup/workerForm";
import { LANGUAGE_OPTIONS } from "@/i18n/languages";
import type { RootStackParams } from "@/routes";
import { ProfilePhotoField } from "./ProfilePhotoField";
import { WorkAreaField } from "./WorkAreaField";
import { WorkingHoursField } from "./WorkingHoursField";

interface WorkerSetupFormProps {
  profile: OwnWorkerProfile | undefined;
  params: RootStackParams["WorkerSetup"];
}

export function WorkerSetupForm({ profile, params }: WorkerSetupFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useWorkerForm(profile, params);
  const { control } = form;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(profile ? "workerSetup.editTitle" : "settings.offerServices")}
          subtitle={t("settings.offerServicesHint")}
        />
      }
      footer={
        <>
          {form.hasInvalidFields ? (
            <Banner message={t("workerSetup.invalid")} />
          ) : (
            <FailureBanner error={form.error} />
          )}
          <Button
            label={t(profile ? "common.save" : "workerSetup.publish")}
            isLoading={form.isSubmitting}
            isDisabled={form.photo.uploadStatus.progress !== undefined}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <ProfilePhotoField control={control} photo={form.photo} />
      <Card>
        <ChipsField
          control={control}
          name="trades"
          label={t("workerSetup.trades.label")}
          hint={t("workerSetup.trades.hint", { max: PROFILE_LIMITS.trades.maxItems })}
          options={listTradeOptions(t, TRADES)}
        />
      </Card>
      <Card gap={14}>
        <TextField
          control={control}
          name="description"
          label={t("workerSetup.description.label")}
          placeholder={t("workerSetup.description.placeholder")}
          characterLimit={PROFILE_LIMITS.description.maxLength}
          multiline
          onChangeText={form.suggestLanguage}
        />
        <SegmentedField
          control={control}
          name="descriptionLanguage"
          label={t("workerSetup.description.language")}
          hint={t("workerSetup.description.languageHint")}
          options={LANGUAGE_OPTIONS}
          onSelect={form.confirmLanguage}
        />
      </Card>
      <WorkAreaField control={control} />
      <WorkingHoursField control={control} />
      <Card>
        <TextField
          control={control}
          name="price"
          label={t("workerSetup.price.label")}
          placeholder={t("common.optional")}
          hint={t("workerSetup.price.hint")}
          keyboardType="number-pad"
        />
      </Card>
      <Card>
        <SwitchField
          control={control}
          name="showPhone"
          label={t("workerSetup.phone.label")}
          description={t("workerSetup.phone.hint")}
        />
      </Card>
      <UnsavedChangesGuard hasChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}

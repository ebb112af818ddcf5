import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { OwnWorkerProfile } from "@/api/generated/endpoints";
import { FailureBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import type { WorkerSection } from "@/features/workerSetup/sections";
import { useSectionEditor } from "@/features/workerSetup/useSectionEditor";
import type { RootScreenProps, RootStackParams } from "@/routes";
import { OwnProfileLoader } from "./OwnProfileLoader";
import { ProfilePreview } from "./ProfilePreview";
import { SectionFields } from "./SectionFields";

const PREVIEWED_SECTIONS: WorkerSection[] = ["hours", "price", "phone"];

export function WorkerSectionScreen({ route }: RootScreenProps<"WorkerSection">): ReactElement {
  const { t } = useTranslation();
  const { section } = route.params;
  return (
    <OwnProfileLoader
      title={t(`workerSetup.sections.${section}`)}
      renderScreen={(profile) => <SectionForm key={section} profile={profile} {...route.params} />}
    />
  );
}

function SectionForm({
  profile,
  section,
  wasInterrupted = false,
}: RootStackParams["WorkerSection"] & { profile: OwnWorkerProfile }): ReactElement {
  const { t } = useTranslation();
  const form = useSectionEditor(profile, section);

  return (
    <Screen
      header={<ScreenHeader title={t(`workerSetup.sections.${section}`)} />}
      footer={
        <>
          <FailureBanner error={form.error} />
          <Button
            label={t("common.save")}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <SectionFields
        section={section}
        control={form.control}
        submitError={form.error}
        wasInterrupted={wasInterrupted}
      />
      {PREVIEWED_SECTIONS.includes(section) && <ProfilePreview control={form.control} />}
      <UnsavedChangesGuard hasChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}

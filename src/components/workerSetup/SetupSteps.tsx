import { XStack, YStack } from "@tamagui/stacks";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BackButton } from "@/components/ui/BackButton";
import { FailureBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { DOUBLE_TAP_INTERVAL_MS } from "@/components/ui/DoubleTapGuard";
import { PageIntro } from "@/components/ui/PageIntro";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { listFields, SETUP_STEPS } from "@/features/workerSetup/sections";
import { useWorkerForm } from "@/features/workerSetup/useWorkerForm";
import { useWorkerSetup, type WorkerSetup } from "@/features/workerSetup/useWorkerSetup";
import { PROFILE_LIMITS } from "@/features/workerSetup/workerForm";
import { GAP } from "@/theme/metrics";
import { SectionFields } from "./SectionFields";

export function SetupSteps({ wasInterrupted }: { wasInterrupted: boolean }): ReactElement {
  const setup = useWorkerSetup(wasInterrupted);
  return <StepForm key={setup.step.name} setup={setup} wasInterrupted={wasInterrupted} />;
}

interface StepFormProps {
  setup: WorkerSetup;
  wasInterrupted: boolean;
}

function StepForm({ setup, wasInterrupted }: StepFormProps): ReactElement {
  const { t } = useTranslation();
  const { name, sections } = setup.step;
  const { control, submitForm } = useWorkerForm({
    values: setup.values,
    fields: useMemo(() => listFields(sections), [sections]),
    onSubmit: setup.completeStep,
  });
  const [openedAt] = useState(Date.now);

  // The button is in the same position on every step, so a double tap would complete two steps.
  function submitStep(): void {
    if (Date.now() - openedAt >= DOUBLE_TAP_INTERVAL_MS) void submitForm();
  }

  return (
    <Screen
      header={<StepProgress stepIndex={setup.stepIndex} />}
      footer={
        <>
          <FailureBanner error={setup.error} />
          <Button
            label={t(`workerSetup.steps.${name}.action`)}
            isLoading={setup.isPublishing}
            onPress={submitStep}
          />
        </>
      }
    >
      <PageIntro title={t(`workerSetup.steps.${name}.title`)}>
        {t(`workerSetup.steps.${name}.message`, { max: PROFILE_LIMITS.trades.maxItems })}
      </PageIntro>
      <YStack gap={24}>
        {sections.map((section) => (
          <SectionFields
            key={section}
            section={section}
            control={control}
            submitError={setup.error}
            wasInterrupted={wasInterrupted}
          />
        ))}
      </YStack>
    </Screen>
  );
}

function StepProgress({ stepIndex }: { stepIndex: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <XStack alignItems="center" gap={GAP}>
      <BackButton />
      <XStack aria-hidden flex={1} gap={GAP}>
        {SETUP_STEPS.map((step, index) => (
          <YStack
            key={step.name}
            flex={1}
            height={5}
            borderRadius={3}
            backgroundColor={index <= stepIndex ? "$accent" : "$border"}
          />
        ))}
      </XStack>
      <Text variant="caption" aria-live="polite">
        {t("workerSetup.progress", { step: stepIndex + 1, total: SETUP_STEPS.length })}
      </Text>
    </XStack>
  );
}

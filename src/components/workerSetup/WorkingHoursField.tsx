import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { XStack, YStack } from "tamagui";
import { ChipsField } from "@/components/form/ChipsField";
import { SegmentedField } from "@/components/form/SegmentedField";
import { SelectField } from "@/components/form/SelectField";
import { Card } from "@/components/ui/Card";
import { WEEKDAYS } from "@/features/hours/weeklyHours";
import type { WorkerFormControl } from "@/features/workerSetup/useWorkerForm";
import { HOURS_MODES } from "@/store/workerDraftSlice";
import { GAP } from "@/theme/metrics";

function listHourOptions(firstHour: number): { value: string; label: string }[] {
  return Array.from({ length: 24 }, (_, index) => {
    const time = `${String(firstHour + index).padStart(2, "0")}:00`;
    return { value: time, label: time };
  });
}

export function WorkingHoursField({ control }: { control: WorkerFormControl }): ReactElement {
  const { t } = useTranslation();
  const mode = useWatch({ control, name: "hoursMode" });

  return (
    <Card gap={14}>
      <SegmentedField
        control={control}
        name="hoursMode"
        label={t("workers.workingHours")}
        hint={t("workerSetup.hours.hint")}
        options={HOURS_MODES.map((value) => ({
          value,
          label: t(`workerSetup.hours.modes.${value}`),
        }))}
      />
      {mode === "schedule" && (
        <>
          <ChipsField
            control={control}
            name="workDays"
            label={t("workerSetup.hours.days")}
            options={WEEKDAYS.map((value) => ({ value, label: t(`hours.shortDays.${value}`) }))}
          />
          <XStack gap={GAP}>
            <YStack flex={1}>
              <SelectField
                control={control}
                name="opensAt"
                label={t("workerSetup.hours.from")}
                options={listHourOptions(0)}
              />
            </YStack>
            <YStack flex={1}>
              <SelectField
                control={control}
                name="closesAt"
                label={t("workerSetup.hours.until")}
                options={listHourOptions(1)}
              />
            </YStack>
          </XStack>
        </>
      )}
    </Card>
  );
}

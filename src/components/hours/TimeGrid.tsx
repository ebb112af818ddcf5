import { XStack, YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { FIELD_RADIUS, TOUCH_TARGET } from "@/theme/metrics";

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTE_STEPS = [0, 15, 30, 45];

function padNumber(value: number): string {
  return String(value).padStart(2, "0");
}

interface TimeGridProps {
  /** Since midnight. */
  minutes: number;
  onChange(minutes: number): void;
}

/** Every hour of the day at once, so that any time takes one or two taps. */
export function TimeGrid({ minutes, onChange }: TimeGridProps): ReactElement {
  const { t } = useTranslation();
  const selectedHour = Math.floor(minutes / 60);
  const selectedMinute = minutes % 60;

  return (
    <YStack gap={4} paddingTop={4}>
      <XStack role="radiogroup" aria-label={t("hours.editor.hour")} flexWrap="wrap">
        {HOURS.map((hour) => (
          <Touchable
            key={hour}
            role="radio"
            aria-checked={hour === selectedHour}
            onPress={() => onChange(hour * 60 + selectedMinute)}
            style={{ width: "16.66%" }}
          >
            <YStack
              minHeight={TOUCH_TARGET}
              alignItems="center"
              justifyContent="center"
              borderRadius={FIELD_RADIUS}
              backgroundColor={hour === selectedHour ? "$accent" : "transparent"}
            >
              <Text variant="bodyStrong" color={hour === selectedHour ? "$card" : "$textPrimary"}>
                {padNumber(hour)}
              </Text>
            </YStack>
          </Touchable>
        ))}
      </XStack>
      <SegmentedControl
        label={t("hours.editor.minute")}
        options={MINUTE_STEPS.map((value) => ({ value, label: `:${padNumber(value)}` }))}
        value={selectedMinute}
        onChange={(minute) => onChange(selectedHour * 60 + minute)}
      />
    </YStack>
  );
}

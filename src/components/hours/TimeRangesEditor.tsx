import { XStack, YStack } from "@tamagui/stacks";
import Plus from "lucide-react-native/icons/plus";
import { Fragment, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TimeRange } from "@/api/generated/endpoints";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import {
  formatTime,
  insertBreak,
  isOvernight,
  parseTime,
  removeBreak,
} from "@/features/hours/hoursEditing";
import { FIELD_RADIUS } from "@/theme/metrics";
import { TimeGrid } from "./TimeGrid";

const EDGES = ["opens_at", "closes_at"] as const;

interface TimeRangesEditorProps {
  ranges: TimeRange[];
  onChange(ranges: TimeRange[]): void;
}

/** One day's ranges, with a break between each two. */
export function TimeRangesEditor({ ranges, onChange }: TimeRangesEditorProps): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<{ index: number; edge: keyof TimeRange } | null>(null);
  const rangesWithBreak = insertBreak(ranges);

  function replaceRanges(nextRanges: TimeRange[]): void {
    setSelection(null);
    onChange(nextRanges);
  }

  function setTime(index: number, edge: keyof TimeRange, minutes: number): void {
    onChange(
      ranges.map((range, rangeIndex) =>
        rangeIndex === index ? { ...range, [edge]: formatTime(minutes, edge) } : range,
      ),
    );
  }

  return (
    <YStack gap={4}>
      {ranges.map((range, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Button
              label={t("hours.editor.removeBreak")}
              variant="link"
              size="small"
              onPress={() => replaceRanges(removeBreak(ranges, index))}
            />
          )}
          <XStack gap={8}>
            {EDGES.map((edge) => {
              const isSelected = selection?.index === index && selection.edge === edge;
              const isNextDay = edge === "closes_at" && isOvernight(range);
              return (
                <TimeButton
                  key={edge}
                  label={t(`hours.editor.edges.${isNextDay ? "nextDay" : edge}`)}
                  time={range[edge]}
                  isSelected={isSelected}
                  onPress={() => setSelection(isSelected ? null : { index, edge })}
                />
              );
            })}
          </XStack>
          {selection?.index === index && (
            <TimeGrid
              minutes={parseTime(range[selection.edge])}
              onChange={(minutes) => setTime(index, selection.edge, minutes)}
            />
          )}
        </Fragment>
      ))}
      {rangesWithBreak && (
        <Button
          label={t("hours.editor.addBreak")}
          icon={Plus}
          variant="link"
          size="small"
          onPress={() => replaceRanges(rangesWithBreak)}
        />
      )}
    </YStack>
  );
}

interface TimeButtonProps {
  label: string;
  time: string;
  isSelected: boolean;
  onPress(): void;
}

function TimeButton({ label, time, isSelected, onPress }: TimeButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label} ${time}`}
      aria-expanded={isSelected}
      onPress={onPress}
      style={{ flex: 1 }}
    >
      <YStack
        flexGrow={1}
        paddingHorizontal={14}
        paddingVertical={6}
        borderRadius={FIELD_RADIUS}
        borderWidth={1.5}
        borderColor={isSelected ? "$accent" : "$input"}
        backgroundColor="$input"
      >
        <Text variant="caption">{label}</Text>
        <Text variant="title">{time}</Text>
      </YStack>
    </Touchable>
  );
}

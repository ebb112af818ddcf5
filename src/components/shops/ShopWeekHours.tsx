import { XStack, YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { TimeRange, Weekday, WeeklyHours } from "@/api/generated/endpoints";
import { Section } from "@/components/ui/Section";
import { Heading, Text } from "@/components/ui/Text";
import { formatDayHours, WEEKDAYS } from "@/features/hours/weeklyHours";
import { GAP } from "@/theme/metrics";

interface ShopWeekHoursProps {
  hours: WeeklyHours;
  /** Null marks no day. */
  today: Weekday | null;
  todayHolidayHours: TimeRange[] | null;
}

export function ShopWeekHours({
  hours,
  today,
  todayHolidayHours,
}: ShopWeekHoursProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section gap={6}>
      <Heading>{t("shops.hours")}</Heading>
      <YStack marginHorizontal={-8}>
        {WEEKDAYS.map((weekday) => {
          const isToday = weekday === today;
          const ranges = (isToday && todayHolidayHours) || hours[weekday];
          const textStyle = isToday ? ({ variant: "bodyStrong", color: "$accent" } as const) : {};
          return (
            <XStack
              key={weekday}
              justifyContent="space-between"
              gap={GAP}
              paddingHorizontal={8}
              paddingVertical={6}
              borderRadius={10}
              backgroundColor={isToday ? "$accentSoft" : "transparent"}
            >
              <Text {...textStyle} flexShrink={1}>
                {t(`shops.weekdays.${weekday}`)}
                {isToday && ` · ${t("shops.today")}`}
              </Text>
              <Text {...textStyle} textAlign="right">
                {formatDayHours(t, ranges).replaceAll(", ", "\n")}
              </Text>
            </XStack>
          );
        })}
      </YStack>
    </Section>
  );
}

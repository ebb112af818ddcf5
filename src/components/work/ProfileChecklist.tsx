import { useNavigation } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CirclePlus from "lucide-react-native/icons/circle-plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Heading, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { ChecklistItem } from "@/features/work/checklist";
import { CARD_RADIUS, TOUCH_TARGET } from "@/theme/metrics";

/** The second column has the longer labels. */
const COLUMN_WIDTHS = ["40%", "60%"] as const;

/** Renders nothing once every item is done. */
export function ProfileChecklist({ items }: { items: ChecklistItem[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const doneCount = items.filter((item) => item.isDone).length;
  if (doneCount === items.length) return null;

  function openItem({ name }: ChecklistItem): void {
    // A first review comes from a client whom the worker invites with the card.
    if (name === "review") navigation.navigate("MyCard");
    else navigation.navigate("WorkerSection", { section: name });
  }

  return (
    <YStack
      paddingHorizontal={16}
      paddingTop={14}
      paddingBottom={4}
      gap={2}
      borderRadius={CARD_RADIUS}
      backgroundColor="$accentSoft"
    >
      <XStack alignItems="baseline" gap={8}>
        <Heading flex={1}>{t("work.checklist.title")}</Heading>
        <Text variant="captionStrong" color="$accent">
          {t("work.checklist.progress", { done: doneCount, total: items.length })}
        </Text>
      </XStack>
      <XStack flexWrap="wrap">
        {items.map((item, index) => {
          const label = t(`work.checklist.items.${item.name}`);
          return (
            <Touchable
              key={item.name}
              aria-label={item.isDone ? t("work.checklist.done", { item: label }) : label}
              onPress={() => openItem(item)}
              style={[styles.item, { width: COLUMN_WIDTHS[index % 2] }]}
            >
              <Icon
                icon={item.isDone ? CircleCheck : CirclePlus}
                color={item.isDone ? "success" : "accent"}
              />
              <Text
                variant="label"
                flexShrink={1}
                color={item.isDone ? "$textSecondary" : "$textPrimary"}
                textDecorationLine={item.isDone ? "line-through" : "none"}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </XStack>
    </YStack>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
});

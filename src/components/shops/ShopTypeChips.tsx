import { XStack } from "@tamagui/stacks";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import type { ShopType } from "@/api/generated/endpoints";
import { Chip } from "@/components/ui/Chip";
import { SHOP_TYPES } from "@/features/shops/shopTypes";
import { GUTTER } from "@/theme/metrics";

/** Keeps a part of the previous chip visible, which shows that the row scrolls. */
const LEADING_INSET = 56;

interface ShopTypeChipsProps {
  /** Undefined is every type. */
  value: ShopType | undefined;
  /** While true, the row scrolls back to `value` even if `value` has not changed. */
  isLinked: boolean;
  onChange(type: ShopType | undefined): void;
}

export function ShopTypeChips({ value, isLinked, onChange }: ShopTypeChipsProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<ShopType, number>>>({});
  const selectedOffset = (value && offsets[value]) ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedOffset - LEADING_INSET) });
  }, [selectedOffset, isLinked]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -GUTTER, marginVertical: -3 }}
    >
      <XStack
        role="radiogroup"
        aria-label={t("shops.typeLabel")}
        gap={8}
        paddingHorizontal={GUTTER}
      >
        <Chip
          role="radio"
          label={t("shops.allTypes")}
          isSelected={!value}
          onPress={() => onChange(undefined)}
        />
        {SHOP_TYPES.map((type) => (
          <View
            key={type}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsets((previous) => ({ ...previous, [type]: layout.x }))
            }
          >
            <Chip
              role="radio"
              label={t(`shops.types.${type}`)}
              isSelected={type === value}
              onPress={() => onChange(type)}
            />
          </View>
        ))}
      </XStack>
    </ScrollView>
  );
}

import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { XStack, YStack } from "tamagui";
import type { OrderState } from "@/api/generated/endpoints";
import { Text } from "@/components/ui/Text";
import { PROGRESS_STATES } from "@/features/orders/orderRules";

/** Renders nothing for a declined or cancelled order. */
export function OrderProgress({ state }: { state: OrderState }): ReactElement | null {
  const { t } = useTranslation();
  const currentIndex = PROGRESS_STATES.findIndex((step) => step === state);
  if (currentIndex === -1) return null;

  // The card's subtitle already tells screen readers the state.
  return (
    <XStack aria-hidden gap={4}>
      {PROGRESS_STATES.map((step, index) => (
        <YStack key={step} flex={1} gap={5}>
          <YStack
            height={4}
            borderRadius={2}
            backgroundColor={index <= currentIndex ? "$accent" : "$input"}
          />
          <Text
            variant="micro"
            letterSpacing={-0.2}
            maxFontSizeMultiplier={1}
            {...(index === currentIndex
              ? { color: "$accent" }
              : { color: "$textSecondary", fontFamily: "$body" })}
          >
            {t(`orders.steps.${step}`)}
          </Text>
        </YStack>
      ))}
    </XStack>
  );
}

import { XStack, YStack } from "@tamagui/stacks";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Trade } from "@/api/generated/endpoints";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { TRADE_STYLES, TRADES } from "@/features/trades/trades";
import type { WorkerFormControl } from "@/features/workerSetup/useWorkerForm";
import { PROFILE_LIMITS } from "@/features/workerSetup/workerForm";
import { useShowToast } from "@/hooks/ToastProvider";
import { GAP } from "@/theme/metrics";

const MAX_TRADE_COUNT = PROFILE_LIMITS.trades.maxItems;

/** The trades are kept in the order in which they were selected. */
export function TradesField({ control }: { control: WorkerFormControl }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const flexBasis = useIsNarrowScreen() ? "45%" : "30%";
  const { field, fieldState } = useController({ control, name: "trades" });
  const trades = field.value;

  function toggleTrade(trade: Trade): void {
    if (trades.includes(trade)) field.onChange(trades.filter((other) => other !== trade));
    else if (trades.length < MAX_TRADE_COUNT) field.onChange([...trades, trade]);
    else showToast({ message: t("workerSetup.trades.limit", { max: MAX_TRADE_COUNT }) });
  }

  return (
    <YStack gap={GAP}>
      {fieldState.error?.message && <Banner message={fieldState.error.message} />}
      <XStack role="group" aria-label={t("workerSetup.sections.trades")} flexWrap="wrap" gap={10}>
        {TRADES.map((trade) => (
          <Touchable
            key={trade}
            role="checkbox"
            aria-checked={trades.includes(trade)}
            onPress={() => toggleTrade(trade)}
            style={{ flexGrow: 1, flexBasis }}
          >
            <TradeTile trade={trade} isSelected={trades.includes(trade)} />
          </Touchable>
        ))}
      </XStack>
    </YStack>
  );
}

function TradeTile({ trade, isSelected }: { trade: Trade; isSelected: boolean }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  return (
    <Card
      flexGrow={1}
      alignItems="center"
      gap={isNarrow ? 6 : 8}
      paddingHorizontal={isSelected ? 0 : 1}
      paddingVertical={(isNarrow ? 10 : 16) - (isSelected ? 1 : 0)}
      {...(isSelected && {
        borderWidth: 2,
        borderColor: "$accent",
        backgroundColor: "$accentSoft",
      })}
    >
      <IconTile {...TRADE_STYLES[trade]} size={isNarrow ? 40 : 52} />
      <Text variant="label" fontSize={isNarrow ? 13 : 12} letterSpacing={-0.2} textAlign="center">
        {t(`trades.name.${trade}`)}
      </Text>
      {isSelected && (
        <YStack position="absolute" top={6} right={6}>
          <Icon icon={CircleCheck} size={18} color="accent" />
        </YStack>
      )}
    </Card>
  );
}

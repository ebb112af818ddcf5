import { YStack } from "@tamagui/stacks";
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Account } from "@/api/generated/endpoints";
import { Avatar } from "@/components/ui/Avatar";
import { BrandSurface } from "@/components/ui/BrandSurface";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { NameText } from "@/components/ui/NameText";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { CARD_RADIUS, GAP } from "@/theme/metrics";
import { formatPhone } from "@/utils/phone";

interface AccountCardProps {
  account: Account;
  onPress(): void;
}

export function AccountCard({ account, onPress }: AccountCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable accessibilityHint={t("settings.name.title")} onPress={onPress}>
      <Card flexDirection="row" alignItems="center" gap={GAP}>
        <Avatar name={account.display_name} size={52} />
        <YStack flex={1}>
          <NameText>{account.display_name}</NameText>
          <Text variant="caption">{formatPhone(account.phone)}</Text>
        </YStack>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </Card>
    </Touchable>
  );
}

export function OfferServicesCard({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress}>
      <BrandSurface
        flexDirection="row"
        alignItems="center"
        gap={GAP}
        paddingHorizontal={17}
        paddingVertical={14}
        borderRadius={CARD_RADIUS}
      >
        <Icon icon={BriefcaseBusiness} size={26} color="onBrand" />
        <YStack flex={1}>
          <Text variant="subtitle" color="$onBrand">
            {t("settings.offerServices")}
          </Text>
          <Text variant="caption" color="$onBrand">
            {t("settings.offerServicesHint")}
          </Text>
        </YStack>
        <Icon icon={ChevronRight} size={18} color="onBrand" />
      </BrandSurface>
    </Touchable>
  );
}

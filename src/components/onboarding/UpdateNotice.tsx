import { XStack, YStack } from "@tamagui/stacks";
import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useGetSupportQuery } from "@/api/generated/endpoints";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Heading, Text } from "@/components/ui/Text";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { useOpenLink } from "@/hooks/useOpenLink";
import { useAppSelector } from "@/store/hooks";
import { GAP } from "@/theme/metrics";

/** Shown once the server has refused this version. It blocks nothing, so stored numbers still dial. */
export function UpdateNotice(): ReactElement | null {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const isNarrow = useIsNarrowScreen();
  const { isUpdateRequired, token } = useAppSelector((state) => state.session);
  const { data: support } = useGetSupportQuery(undefined, { skip: !isUpdateRequired });
  if (!isUpdateRequired) return null;

  const storeUrl = Platform.OS === "ios" ? support?.app_store_url : support?.play_store_url;
  return (
    <Card>
      <XStack gap={GAP}>
        {!isNarrow && <IconTile icon={Download} tone="warning" />}
        <YStack flex={1} gap={2}>
          <Heading>{t("offline.update.title")}</Heading>
          <Text variant="caption">
            {t(token ? "offline.update.message" : "offline.update.signedOutMessage")}
          </Text>
        </YStack>
      </XStack>
      {storeUrl && (
        <Button label={t("offline.update.open")} size="small" onPress={() => openLink(storeUrl)} />
      )}
    </Card>
  );
}

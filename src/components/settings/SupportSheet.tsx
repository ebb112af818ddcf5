import { XStack } from "@tamagui/stacks";
import Copy from "lucide-react-native/icons/copy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetSupportQuery } from "@/api/generated/endpoints";
import { Banner, FailureBanner } from "@/components/ui/Banner";
import { BottomSheet, type SheetControlProps } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { getContactUrl } from "@/features/settings/getContactUrl";
import { getLoadState } from "@/hooks/getLoadState";
import { useCopyText } from "@/hooks/useCopyText";
import { useOpenLink } from "@/hooks/useOpenLink";
import { GAP, TOUCH_TARGET } from "@/theme/metrics";

function SupportContact({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const copyText = useCopyText();
  const query = useGetSupportQuery();
  const { data } = query;

  if (!data) {
    const { error, reloadData } = getLoadState(query);
    return error ? (
      <FailureBanner error={error} onRetry={reloadData} />
    ) : (
      <Skeleton>
        <SkeletonBlock height={TOUCH_TARGET} />
        <SkeletonBlock height={56} borderRadius={28} />
      </Skeleton>
    );
  }

  const { contact } = data;
  if (!contact) return <Banner tone="neutral" message={t("settings.support.noContact")} />;

  const url = getContactUrl(contact);
  return (
    <>
      <XStack alignItems="center" gap={GAP}>
        <Text variant="bodyStrong" flex={1}>
          {contact}
        </Text>
        <IconButton
          icon={Copy}
          label={t("common.copy")}
          variant="soft"
          onPress={() => {
            onClose();
            void copyText(contact);
          }}
        />
      </XStack>
      {url && (
        <Button
          label={t("settings.support.contact")}
          onPress={() => {
            onClose();
            void openLink(url, contact);
          }}
        />
      )}
    </>
  );
}

export function SupportSheet({ isOpen, onClose }: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("settings.support.title")}
      description={t("settings.support.description")}
    >
      <SupportContact onClose={onClose} />
    </BottomSheet>
  );
}

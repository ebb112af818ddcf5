import LifeBuoy from "lucide-react-native/icons/life-buoy";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetSupportQuery } from "@/api/generated/endpoints";
import { Banner, FailureBanner } from "@/components/ui/Banner";
import { BottomSheet, type SheetControlProps } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { getContactUrl } from "@/features/settings/getContactUrl";
import { getLoadState } from "@/hooks/getLoadState";
import { useCopyText } from "@/hooks/useCopyText";
import { useOpenLink } from "@/hooks/useOpenLink";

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
        <SkeletonBlock height={64} />
        <SkeletonBlock height={56} borderRadius={28} />
      </Skeleton>
    );
  }

  const { contact } = data;
  if (!contact) return <Banner tone="neutral" message={t("settings.support.noContact")} />;

  const url = getContactUrl(contact);
  return (
    <>
      <Card flexDirection="row" alignItems="center">
        <IconTile icon={LifeBuoy} size={34} />
        <Text variant="bodyStrong" flex={1}>
          {contact}
        </Text>
      </Card>
      {url && (
        <Button
          label={t("settings.support.contact")}
          onPress={() => {
            onClose();
            void openLink(url, contact);
          }}
        />
      )}
      <Button
        label={t("common.copy")}
        variant="soft"
        size="small"
        onPress={() => {
          onClose();
          void copyText(contact);
        }}
      />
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

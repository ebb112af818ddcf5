import EyeOff from "lucide-react-native/icons/eye-off";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { XStack, YStack } from "tamagui";
import type { Hide } from "@/api/generated/endpoints";
import { useListHidesPagesInfiniteQuery } from "@/api/generated/pagedEndpoints";
import { FindWorkerButton } from "@/components/search/FindWorkerButton";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconTile } from "@/components/ui/IconTile";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { CardListSkeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { getTargetKey } from "@/features/moderation/targets";
import { useHideActions } from "@/features/moderation/useHideActions";
import { SHOP_TYPE_STYLES } from "@/features/shops/shopTypes";
import { usePagedList } from "@/hooks/usePagedList";
import { GAP } from "@/theme/metrics";

const HiddenListItem = memo(function HiddenListItem({ hide }: { hide: Hide }): ReactElement {
  const { t } = useTranslation();
  const { unhideTarget } = useHideActions();

  return (
    <Card flexDirection="row" flexWrap="wrap" alignItems="center" justifyContent="flex-end">
      <XStack flexGrow={1} flexShrink={1} flexBasis={170} alignItems="center" gap={GAP}>
        {hide.shop_type ? (
          <IconTile {...SHOP_TYPE_STYLES[hide.shop_type]} />
        ) : (
          <Avatar name={hide.display_name} photoUrl={hide.photo_url} size={44} />
        )}
        <YStack flex={1}>
          <Text variant="bodyStrong">{hide.display_name}</Text>
          <Text variant="caption">{t(`moderation.targetTypes.${hide.target_type}`)}</Text>
        </YStack>
      </XStack>
      <Button
        label={t("moderation.hidden.unhide")}
        variant="soft"
        size="small"
        onPress={() => unhideTarget(hide)}
      />
    </Card>
  );
});

function renderHide(hide: Hide): ReactElement {
  return <HiddenListItem hide={hide} />;
}

export function HiddenScreen(): ReactElement {
  const { t } = useTranslation();
  const list = usePagedList<Hide>(useListHidesPagesInfiniteQuery(), getTargetKey);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t("moderation.hidden.title")}
          subtitle={t("moderation.hidden.scope")}
        />
      }
    >
      <PagedList
        list={list}
        renderItem={renderHide}
        skeleton={<CardListSkeleton leadingShape="circle" />}
        emptyState={
          <EmptyState
            icon={EyeOff}
            title={t("moderation.hidden.emptyTitle")}
            message={t("moderation.hidden.emptyMessage")}
          >
            <FindWorkerButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}

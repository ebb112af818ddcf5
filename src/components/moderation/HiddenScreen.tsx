import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Hide } from "@/api/generated/endpoints";
import { useListHidesPagesInfiniteQuery } from "@/api/generated/pagedEndpoints";
import { FindWorkerButton } from "@/components/search/FindWorkerButton";
import { Avatar } from "@/components/ui/Avatar";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconTile } from "@/components/ui/IconTile";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { RowListSkeleton } from "@/components/ui/Skeleton";
import { getTargetKey } from "@/features/moderation/targets";
import { useHideActions } from "@/features/moderation/useHideActions";
import { SHOP_TYPE_STYLES } from "@/features/shops/shopTypes";
import { usePagedList } from "@/hooks/usePagedList";
import { RestorableItem } from "./RestorableItem";

function HiddenListItem({ hide }: { hide: Hide }): ReactElement {
  const { t } = useTranslation();
  const { unhideTarget } = useHideActions();

  return (
    <RestorableItem
      leading={
        hide.shop_type ? (
          <IconTile {...SHOP_TYPE_STYLES[hide.shop_type]} />
        ) : (
          <Avatar name={hide.display_name} photoUrl={hide.photo_url} size={44} />
        )
      }
      name={hide.display_name}
      caption={t(`moderation.targetTypes.${hide.target_type}`)}
      actionLabel={t("moderation.hidden.unhide")}
      onRestore={() => unhideTarget(hide)}
    />
  );
}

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
        skeleton={<RowListSkeleton />}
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

import Ban from "lucide-react-native/icons/ban";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Block } from "@/api/generated/endpoints";
import { useListBlocksPagesInfiniteQuery } from "@/api/generated/pagedEndpoints";
import { Avatar } from "@/components/ui/Avatar";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { RowListSkeleton } from "@/components/ui/Skeleton";
import { formatUserName } from "@/features/account/formatUserName";
import { useBlockActions } from "@/features/moderation/useBlockActions";
import { usePagedList } from "@/hooks/usePagedList";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import { RestorableItem } from "./RestorableItem";

function BlockedListItem({ block }: { block: Block }): ReactElement {
  const { t } = useTranslation();
  const { unblockUser } = useBlockActions();
  const time = useRelativeTime(block.created_at);
  const name = formatUserName(t, block);
  const isDeleted = block.display_name === null;

  return (
    <RestorableItem
      leading={<Avatar name={block.display_name} photoUrl={block.photo_url} size={44} />}
      name={name}
      caption={
        isDeleted ? t("moderation.blocked.retained") : t("moderation.blocked.since", { time })
      }
      actionLabel={t("moderation.block.unblock")}
      onRestore={() => unblockUser({ id: block.user_id, display_name: name })}
    />
  );
}

function renderBlock(block: Block): ReactElement {
  return <BlockedListItem block={block} />;
}

function getBlockKey(block: Block): string {
  return block.user_id;
}

export function BlockedScreen(): ReactElement {
  const { t } = useTranslation();
  const list = usePagedList<Block>(useListBlocksPagesInfiniteQuery(), getBlockKey);

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t("moderation.blocked.title")}
          subtitle={t("moderation.blocked.scope")}
        />
      }
    >
      <PagedList
        list={list}
        renderItem={renderBlock}
        skeleton={<RowListSkeleton />}
        emptyState={
          <EmptyState
            icon={Ban}
            title={t("moderation.blocked.emptyTitle")}
            message={t("moderation.blocked.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}

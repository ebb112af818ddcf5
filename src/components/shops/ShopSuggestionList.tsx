import Store from "lucide-react-native/icons/store";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ShopSuggestionItem } from "@/api/generated/endpoints";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { ActionCardListSkeleton } from "@/components/ui/Skeleton";
import type { PagedListState } from "@/hooks/usePagedList";
import { ShopSuggestionCard } from "./ShopSuggestionCard";

function renderSuggestion(item: ShopSuggestionItem): ReactElement {
  return <ShopSuggestionCard item={item} />;
}

export function ShopSuggestionList({
  list,
}: {
  list: PagedListState<ShopSuggestionItem>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <PagedList
      list={list}
      renderItem={renderSuggestion}
      skeleton={<ActionCardListSkeleton />}
      emptyState={
        <EmptyState
          icon={Store}
          title={t("shops.suggestions.emptyTitle")}
          message={t("shops.suggestions.emptyMessage")}
        />
      }
    />
  );
}

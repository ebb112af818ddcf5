import { useEffect, useState } from "react";
import { hasFailureCode } from "@/api/failures";
import { api, type ModerationDecision, type ModerationQueueItem } from "@/api/generated/endpoints";
import {
  useListDecisionsPagesInfiniteQuery,
  useListModerationQueuePagesInfiniteQuery,
} from "@/api/generated/pagedEndpoints";
import { useAccount } from "@/features/account/useAccount";
import { getItemId, usePagedList, type PagedListState } from "@/hooks/usePagedList";
import { useAppDispatch } from "@/store/hooks";
import { getTargetKey } from "./targets";

export const CONSOLE_TABS = ["open", "shops", "resolved"] as const;
type ConsoleTab = (typeof CONSOLE_TABS)[number];

interface ModerationConsole {
  tab: ConsoleTab;
  setTab(tab: ConsoleTab): void;
  queue: PagedListState<ModerationQueueItem>;
  decisions: PagedListState<ModerationDecision>;
  openCount: number | undefined;
  /** False once the moderator role has been revoked. */
  hasAccess: boolean;
}

export function useModerationConsole(): ModerationConsole {
  const dispatch = useAppDispatch();
  const isModerator = useAccount()?.role === "moderator";
  const [tab, setTab] = useState<ConsoleTab>("open");
  const queueQuery = useListModerationQueuePagesInfiniteQuery();
  const decisionQuery = useListDecisionsPagesInfiniteQuery(undefined, { skip: tab !== "resolved" });

  const isForbidden = [queueQuery, decisionQuery].some(
    ({ error, isFetching }) => !isFetching && hasFailureCode(error, "forbidden"),
  );
  useEffect(() => {
    if (isForbidden) dispatch(api.util.invalidateTags(["Account"]));
  }, [isForbidden, dispatch]);

  return {
    tab,
    setTab,
    queue: usePagedList<ModerationQueueItem>(queueQuery, getTargetKey),
    decisions: usePagedList(decisionQuery, getItemId),
    openCount: queueQuery.currentData?.pages[0]?.open_count,
    hasAccess: isModerator && !isForbidden,
  };
}

import History from "lucide-react-native/icons/history";
import Lock from "lucide-react-native/icons/lock";
import Search from "lucide-react-native/icons/search";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ModerationDecision, ModerationQueueItem } from "@/api/generated/endpoints";
import { ShopSuggestionList } from "@/components/shops/ShopSuggestionList";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useShowSheet } from "@/components/ui/SheetHost";
import { ActionCardListSkeleton } from "@/components/ui/Skeleton";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { useStartDecision } from "@/features/moderation/useDecisionActions";
import { CONSOLE_TABS, useModerationConsole } from "@/features/moderation/useModerationConsole";
import { useShopSuggestions } from "@/features/shops/useShopSuggestions";
import type { RootScreenProps } from "@/routes";
import { TILE_GRADIENTS } from "@/theme/colors";
import { DecisionCard } from "./DecisionCard";
import { QueueCard } from "./QueueCard";
import { useSanctionSheet } from "./SanctionSheet";
import { UserLookupSheet } from "./UserLookupSheet";

function renderDecision(decision: ModerationDecision): ReactElement {
  return <DecisionCard decision={decision} />;
}

export function ModerationScreen({ navigation }: RootScreenProps<"Moderation">): ReactElement {
  const { t } = useTranslation();
  const { tab, setTab, queue, decisions, openCount, hasAccess } = useModerationConsole();
  const shops = useShopSuggestions();
  const showSheet = useShowSheet();
  const startDecision = useStartDecision(useSanctionSheet());
  const renderQueueItem = useCallback(
    (item: ModerationQueueItem) => <QueueCard item={item} onDecide={startDecision} />,
    [startDecision],
  );
  const countSeparator = useIsNarrowScreen() ? " " : " · ";
  const shopsLabel = [t("shops.suggestions.tab"), shops.openCount]
    .filter(Boolean)
    .join(countSeparator);
  const title = t("moderation.console.title");

  if (!hasAccess) {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        <EmptyState
          icon={Lock}
          gradient={TILE_GRADIENTS.slate}
          title={t("moderation.console.noAccess.title")}
          message={t("moderation.console.noAccess.message")}
        >
          <Button
            label={t("moderation.console.noAccess.leave")}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader
            title={title}
            subtitle={
              openCount ? t("moderation.console.openCount", { count: openCount }) : undefined
            }
            actions={
              <IconButton
                icon={Search}
                label={t("moderation.lookup.title")}
                onPress={() => showSheet((props) => <UserLookupSheet {...props} />)}
              />
            }
          />
          <SegmentedControl
            label={title}
            options={CONSOLE_TABS.map((value) => ({
              value,
              label: value === "shops" ? shopsLabel : t(`moderation.console.${value}.tab`),
            }))}
            value={tab}
            onChange={setTab}
          />
        </>
      }
    >
      {tab === "open" && (
        <PagedList
          list={queue}
          renderItem={renderQueueItem}
          skeleton={<ActionCardListSkeleton />}
          emptyState={
            <EmptyState
              icon={ShieldCheck}
              title={t("moderation.console.open.emptyTitle")}
              message={t("moderation.console.open.emptyMessage")}
            />
          }
        />
      )}
      {tab === "shops" && <ShopSuggestionList list={shops.list} />}
      {tab === "resolved" && (
        <PagedList
          list={decisions}
          renderItem={renderDecision}
          skeleton={<ActionCardListSkeleton />}
          emptyState={
            <EmptyState
              icon={History}
              title={t("moderation.console.resolved.emptyTitle")}
              message={t("moderation.console.resolved.emptyMessage")}
            />
          }
        />
      )}
    </Screen>
  );
}

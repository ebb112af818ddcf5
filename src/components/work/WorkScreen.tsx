import { YStack } from "@tamagui/stacks";
import Clock from "lucide-react-native/icons/clock";
import Inbox from "lucide-react-native/icons/inbox";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StandingNotice } from "@/components/moderation/StandingNotice";
import { NotificationPrompt } from "@/components/orders/NotificationPrompt";
import { OrderList } from "@/components/orders/OrderList";
import { RatingSummary } from "@/components/reviews/RatingSummary";
import { ReviewList } from "@/components/reviews/ReviewList";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { HeroListScreen } from "@/components/ui/HeroListScreen";
import { Divider } from "@/components/ui/ListGroup";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { useIsShortScreen } from "@/components/ui/useIsShortScreen";
import { useGroupSuffixes } from "@/features/orders/useGroupSuffixes";
import { buildChecklist } from "@/features/work/checklist";
import { useWorkDashboard } from "@/features/work/useWorkDashboard";
import { GAP } from "@/theme/metrics";
import { ProfileActions } from "./ProfileActions";
import { ProfileChecklist } from "./ProfileChecklist";
import { WeeklyFigures } from "./WeeklyFigures";
import { WorkHero } from "./WorkHero";

const SECTIONS = ["active", "history", "reviews"] as const;

export function WorkScreen(): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("active");
  const dashboard = useWorkDashboard();
  const { workerId, profile, rating, fullRating, statistics, activeCount, overdueCount } =
    dashboard;
  const labelSuffixes = { ...useGroupSuffixes("worker"), reviews: "" };
  const isShort = useIsShortScreen();
  const isNarrow = useIsNarrowScreen();
  const isActive = profile?.status === "active";
  // The first current order must be in view, so whatever would push it out follows the list.
  const hasOrders = activeCount > 0;
  const areOrdersFirst = hasOrders && (isShort || isNarrow);

  const figuresCard = (
    <Card gap={4} paddingBottom={isActive ? 2 : 14}>
      <Text variant="caption">{t("work.figures.title")}</Text>
      <WeeklyFigures {...statistics} />
      {isActive && (
        <>
          <Divider marginHorizontal={-16} marginTop={10} marginBottom={-2} />
          <ProfileActions workerId={workerId} />
        </>
      )}
    </Card>
  );

  const reminders = isActive && (
    <>
      <ProfileChecklist items={buildChecklist(profile, rating?.count ?? 0)} />
      <NotificationPrompt />
    </>
  );

  const overdueBanner = overdueCount > 0 && (
    <Banner
      tone="warning"
      icon={Clock}
      message={t("work.overdue", { count: overdueCount })}
      detail={t("work.overdueHint")}
    />
  );

  const footer = hasOrders && section === "active" && (
    <YStack gap={GAP}>
      {areOrdersFirst && overdueBanner}
      {reminders}
      {areOrdersFirst && figuresCard}
    </YStack>
  );

  const header = (
    <>
      {dashboard.hasProfileFailed && (
        <Banner
          message={t("work.profileFailed")}
          action={{ label: t("common.retry"), onPress: dashboard.reloadProfile }}
        />
      )}
      {areOrdersFirst && <StandingNotice />}
      {!hasOrders && reminders}
      <SegmentedControl
        label={t("work.title")}
        options={SECTIONS.map((value) => ({
          value,
          label: t(`work.sections.${value}`) + labelSuffixes[value],
        }))}
        value={section}
        onChange={setSection}
      />
      {section === "active" && !areOrdersFirst && overdueBanner}
      {section === "reviews" && fullRating && fullRating.count > 0 && (
        <>
          <RatingSummary rating={fullRating} />
          <Divider marginTop={4} />
        </>
      )}
    </>
  );

  return (
    <HeroListScreen
      hero={<WorkHero profile={profile} rating={rating} />}
      card={
        !areOrdersFirst && (
          <YStack gap={GAP}>
            <StandingNotice />
            {figuresCard}
          </YStack>
        )
      }
      onRefresh={statistics.reloadData}
    >
      {section === "reviews" ? (
        <ReviewList workerId={workerId} reviewCount={rating?.count} header={header} />
      ) : (
        <OrderList
          role="worker"
          group={section}
          header={header}
          footer={footer}
          emptyState={
            <EmptyState
              icon={Inbox}
              title={t(`work.empty.${section}.title`)}
              message={t(`work.empty.${section}.message`)}
              isCompact
            />
          }
        />
      )}
    </HeroListScreen>
  );
}

import { XStack } from "@tamagui/stacks";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetStandingQuery, type OwnDecision, type Standing } from "@/api/generated/endpoints";
import { SupportSheet } from "@/components/settings/SupportSheet";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadPlaceholder } from "@/components/ui/LoadPlaceholder";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Section } from "@/components/ui/Section";
import { CardListSkeleton } from "@/components/ui/Skeleton";
import { StaleDataBanner } from "@/components/ui/StaleDataBanner";
import { Heading, Text } from "@/components/ui/Text";
import { isSanction } from "@/features/moderation/decisionRequests";
import { getLoadState } from "@/hooks/getLoadState";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import { DecisionReason } from "./RestrictionCard";
import { StandingNotice } from "./StandingNotice";

function OwnDecisionItem({ decision }: { decision: OwnDecision }): ReactElement {
  const { t } = useTranslation();
  const time = useRelativeTime(decision.created_at);
  const action = decision.action === "remove_reviews" ? "remove_review" : decision.action;

  return (
    <Section gap={8} paddingTop={12}>
      <XStack alignItems="baseline" justifyContent="space-between" columnGap={8} flexWrap="wrap">
        <Text variant="bodyStrong" flexShrink={1}>
          {t(`moderation.outcomes.${action}`)}
        </Text>
        <Text variant="caption">{time}</Text>
      </XStack>
      {decision.review_text && (
        <Text variant="caption" numberOfLines={3}>
          {t("moderation.console.quote", { text: decision.review_text })}
        </Text>
      )}
      {isSanction(action) && <DecisionReason {...decision} />}
    </Section>
  );
}

function StandingContent({ standing }: { standing: Standing }): ReactElement {
  const { t } = useTranslation();
  const [isSupportOpen, setIsSupportOpen] = useState(false);
  const { restrictions, decisions } = standing;
  const isRestricted = restrictions.length > 0;
  if (!isRestricted && decisions.length === 0) {
    return (
      <EmptyState
        icon={ShieldCheck}
        title={t("standing.goodTitle")}
        message={t("standing.goodMessage")}
      />
    );
  }

  return (
    <>
      <StandingNotice />
      {!isRestricted && (
        <Banner tone="success" icon={ShieldCheck} message={t("standing.unrestricted")} />
      )}
      {decisions.length > 0 && <Heading marginTop={8}>{t("standing.decisions")}</Heading>}
      {decisions.map((decision) => (
        <OwnDecisionItem key={decision.id} decision={decision} />
      ))}
      {!isRestricted && (
        <Button
          label={t("standing.appeal")}
          variant="outline"
          size="small"
          onPress={() => setIsSupportOpen(true)}
        />
      )}
      <SupportSheet isOpen={isSupportOpen} onClose={() => setIsSupportOpen(false)} />
    </>
  );
}

/** What moderators have decided about the user, and why. */
export function StandingScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetStandingQuery();
  const loadState = getLoadState(query);

  return (
    <Screen header={<ScreenHeader title={t("standing.title")} />}>
      <StaleDataBanner
        error={loadState.error}
        updatedAt={query.fulfilledTimeStamp}
        onRetry={loadState.reloadData}
      />
      {query.data ? (
        <StandingContent standing={query.data} />
      ) : (
        <LoadPlaceholder state={loadState}>
          <CardListSkeleton count={2} />
        </LoadPlaceholder>
      )}
    </Screen>
  );
}

import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { hasFailureCode } from "@/api/failures";
import { useGetModeratedUserQuery } from "@/api/generated/endpoints";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadPlaceholder } from "@/components/ui/LoadPlaceholder";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { CardListSkeleton } from "@/components/ui/Skeleton";
import { StaleDataBanner } from "@/components/ui/StaleDataBanner";
import { Text } from "@/components/ui/Text";
import { useReviewSelection } from "@/features/moderation/useReviewSelection";
import { getLoadState } from "@/hooks/getLoadState";
import type { RootScreenProps } from "@/routes";
import { TILE_GRADIENTS } from "@/theme/colors";
import { UserActions } from "./UserActions";
import { UserHistory } from "./UserHistory";
import { UserReviewList } from "./UserReviewList";
import { UserSummary } from "./UserSummary";

export function ModeratedUserScreen({ route }: RootScreenProps<"ModeratedUser">): ReactElement {
  const { t } = useTranslation();
  const { userId, isFromLookup = false } = route.params;
  // A lookup has just put the account in the cache.
  const query = useGetModeratedUserQuery(
    { id: userId },
    { refetchOnMountOrArgChange: !isFromLookup },
  );
  const { currentData: user } = query;
  const selection = useReviewSelection(
    user ? [...user.received_reviews, ...user.given_reviews] : [],
  );
  const loadState = getLoadState(query);
  const header = (
    <ScreenHeader
      title={t("moderation.user.title")}
      subtitle={t(isFromLookup ? "moderation.user.fromLookup" : "moderation.user.fromReport")}
    />
  );

  if (hasFailureCode(query.error, "not_found")) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={UserRoundX}
          gradient={TILE_GRADIENTS.slate}
          title={t("moderation.user.deletedTitle")}
          message={t("moderation.user.deletedMessage")}
        />
      </Screen>
    );
  }
  if (!user || hasFailureCode(query.error, "forbidden")) {
    return (
      <Screen header={header}>
        <LoadPlaceholder state={loadState}>
          <CardListSkeleton leadingShape="circle" />
        </LoadPlaceholder>
      </Screen>
    );
  }

  const allowedSelection = user.account_actions.includes("remove_reviews") ? selection : null;
  return (
    <Screen
      header={header}
      footer={<UserActions user={user} selectedReviewIds={selection.selectedIds} />}
    >
      <StaleDataBanner
        error={loadState.error}
        updatedAt={query.fulfilledTimeStamp}
        onRetry={loadState.reloadData}
      />
      <UserSummary user={user} />
      <UserReviewList
        title={t("moderation.user.receivedReviews")}
        reviews={user.received_reviews}
        selection={allowedSelection}
      />
      <UserReviewList
        title={t("moderation.user.givenReviews")}
        reviews={user.given_reviews}
        selection={allowedSelection}
      />
      <UserHistory user={user} />
      <Text variant="caption" textAlign="center">
        {t("moderation.user.recorded")}
      </Text>
    </Screen>
  );
}

import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadPlaceholder } from "@/components/ui/LoadPlaceholder";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { RowListSkeleton } from "@/components/ui/Skeleton";
import { StaleDataBanner } from "@/components/ui/StaleDataBanner";
import { Text } from "@/components/ui/Text";
import { useModeratedUser } from "@/features/moderation/useModeratedUser";
import type { RootScreenProps } from "@/routes";
import { TILE_GRADIENTS } from "@/theme/colors";
import { UserActions } from "./UserActions";
import { UserHistory } from "./UserHistory";
import { UserReviewList } from "./UserReviewList";
import { UserSummary } from "./UserSummary";

export function ModeratedUserScreen({ route }: RootScreenProps<"ModeratedUser">): ReactElement {
  const { t } = useTranslation();
  const { userId, isFromLookup = false } = route.params;
  const { user, isDeleted, selection, loadState, updatedAt } = useModeratedUser(
    userId,
    isFromLookup,
  );
  const header = (
    <ScreenHeader
      title={t("moderation.user.title")}
      subtitle={t(isFromLookup ? "moderation.user.fromLookup" : "moderation.user.fromReport")}
    />
  );

  if (isDeleted) {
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
  if (!user) {
    return (
      <Screen header={header}>
        <LoadPlaceholder state={loadState}>
          <RowListSkeleton />
        </LoadPlaceholder>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={<UserActions user={user} selectedReviewIds={selection?.selectedIds ?? []} />}
    >
      <StaleDataBanner
        error={loadState.error}
        updatedAt={updatedAt}
        onRetry={loadState.reloadData}
      />
      <UserSummary user={user} />
      <UserReviewList
        title={t("moderation.user.receivedReviews")}
        reviews={user.received_reviews}
        selection={selection}
      />
      <UserReviewList
        title={t("moderation.user.givenReviews")}
        reviews={user.given_reviews}
        selection={selection}
      />
      <UserHistory user={user} />
      <Text variant="caption" textAlign="center">
        {t("moderation.user.recorded")}
      </Text>
    </Screen>
  );
}

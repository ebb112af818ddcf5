import { XStack, YStack } from "@tamagui/stacks";
import ImageOff from "lucide-react-native/icons/image-off";
import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { ModeratedReview } from "@/api/generated/endpoints";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListGroup } from "@/components/ui/ListGroup";
import { Pill } from "@/components/ui/Pill";
import { Stars } from "@/components/ui/Stars";
import { Heading, Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { formatUserName } from "@/features/account/formatUserName";
import { formatReviewDelay } from "@/features/moderation/formatEvidence";
import type { ReviewSelection } from "@/features/moderation/useReviewSelection";
import { GAP } from "@/theme/metrics";
import { PreviewPhoto } from "./PreviewPhoto";

const COLLAPSED_REVIEW_COUNT = 6;
const PHOTO_SIZE = 48;

interface ReviewRowProps {
  review: ModeratedReview;
  /** Null when the moderator may not remove reviews of this account. */
  selection: ReviewSelection | null;
}

function ReviewRow({ review, selection }: ReviewRowProps): ReactElement {
  const { t } = useTranslation();
  const name = formatUserName(t, review.other_party);
  const isSelectable = selection !== null && !review.is_removed;
  const isSelected = selection?.selectedIds.includes(review.id) ?? false;

  return (
    <XStack alignItems="center" gap={GAP} paddingLeft={16}>
      {review.photo_url ? (
        <PreviewPhoto photoUrl={review.photo_url} caption={name} size={PHOTO_SIZE} />
      ) : (
        <IconTile icon={ImageOff} size={PHOTO_SIZE} tone="neutral" />
      )}
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        disabled={!isSelectable}
        onPress={() => selection?.toggleReview(review.id)}
        style={styles.row}
      >
        <YStack flex={1} gap={1}>
          <XStack alignItems="center" columnGap={8} flexWrap="wrap">
            <Text variant="bodyStrong" flexShrink={1}>
              {name}
            </Text>
            <Stars value={review.stars} />
            {review.is_removed && <Pill tone="neutral" label={t("moderation.user.removed")} />}
          </XStack>
          {review.comment !== "" && (
            <Text variant="caption" color="$textPrimary" numberOfLines={isSelected ? undefined : 2}>
              {review.comment}
            </Text>
          )}
          <Text variant="caption">{formatReviewDelay(t, review)}</Text>
        </YStack>
        {isSelectable && (
          <Icon
            icon={isSelected ? SquareCheck : Square}
            size={24}
            color={isSelected ? "accent" : "textSecondary"}
          />
        )}
      </Touchable>
    </XStack>
  );
}

interface UserReviewListProps extends Pick<ReviewRowProps, "selection"> {
  title: string;
  reviews: ModeratedReview[];
}

export function UserReviewList({
  title,
  reviews,
  selection,
}: UserReviewListProps): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (reviews.length === 0) return null;
  const shownReviews = isExpanded ? reviews : reviews.slice(0, COLLAPSED_REVIEW_COUNT);

  return (
    <>
      <Heading marginTop={4} marginBottom={-8}>
        {title}
      </Heading>
      <ListGroup isPlain>
        {shownReviews.map((review) => (
          <ReviewRow key={review.id} review={review} selection={selection} />
        ))}
        {shownReviews.length < reviews.length && (
          <Button
            label={t("moderation.user.showMore", { total: reviews.length - shownReviews.length })}
            variant="link"
            size="small"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: 68,
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    paddingRight: 16,
    paddingVertical: 10,
  },
});

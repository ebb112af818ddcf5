import { useRecyclingState } from "@shopify/flash-list";
import { XStack, YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Review } from "@/api/generated/endpoints";
import { ContentMenuButton } from "@/components/moderation/ContentMenuButton";
import { PhotoTile } from "@/components/ui/PhotoTile";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { Stars } from "@/components/ui/Stars";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { formatUserName } from "@/features/account/formatUserName";
import { formatPhotoCaption } from "@/features/reviews/formatPhotoCaption";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import { GAP } from "@/theme/metrics";
import { ReplyButton } from "./ReplyButton";

const PHOTO_SIDE = 92;
const NARROW_PHOTO_SIDE = 72;
/** A longer comment exceeds COLLAPSED_LINE_COUNT at any width, so "Read more" always shows more. */
const MAX_UNCOLLAPSED_LENGTH = 260;
const COLLAPSED_LINE_COUNT = 4;

interface ReviewContentProps {
  review: Review;
  onPhotoPress(photoUrl: string, caption: string): void;
}

export function ReviewContent({ review, onPhotoPress }: ReviewContentProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { id, author, photo_url: photoUrl, reply } = review;
  const authorName = formatUserName(t, author);
  const caption = formatPhotoCaption(t, author);
  const facts = [
    t(`trades.name.${review.trade}`),
    useRelativeTime(review.created_at),
    review.order_number > 1 &&
      t("profile.reviews.orderNumber", { count: review.order_number, ordinal: true }),
  ];

  return (
    <YStack gap={10}>
      <XStack gap={GAP} alignItems="flex-start">
        <YStack flex={1} gap={3}>
          <XStack alignItems="flex-start">
            <XStack flex={1} alignItems="center" columnGap={8} flexWrap="wrap" minHeight={21}>
              <Stars value={review.stars} />
              <Text variant="bodyStrong" flexShrink={1}>
                {authorName}
              </Text>
            </XStack>
            <YStack margin={-GAP} marginLeft={-8}>
              <ContentMenuButton
                key={id}
                target={{ type: "review", id, author, hasReply: reply !== null }}
              />
            </YStack>
          </XStack>
          <Text variant="caption">{facts.filter(Boolean).join(" · ")}</Text>
          {review.comment !== "" && <ReviewComment review={review} />}
        </YStack>
        {photoUrl && (
          <PhotoTile
            url={photoUrl}
            label={caption}
            side={isNarrow ? NARROW_PHOTO_SIDE : PHOTO_SIDE}
            onPress={() => onPhotoPress(photoUrl, caption)}
          />
        )}
      </XStack>
      {reply && (
        <YStack paddingLeft={10} borderLeftWidth={3} borderColor="$accent">
          <Text variant="captionStrong">{t("reviews.reply.label")}</Text>
          <Text variant="caption" color="$textPrimary">
            {reply.text}
          </Text>
        </YStack>
      )}
      {review.can_reply && (
        <XStack>
          <ReplyButton reviewId={id} />
        </XStack>
      )}
    </YStack>
  );
}

function ReviewComment({ review: { id, comment } }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [id]);
  if (isExpanded || comment.length <= MAX_UNCOLLAPSED_LENGTH) return <Text>{comment}</Text>;

  return (
    <YStack alignItems="flex-start">
      <Text numberOfLines={COLLAPSED_LINE_COUNT}>{comment}</Text>
      <TextLink label={t("profile.readMore")} onPress={() => setIsExpanded(true)} />
    </YStack>
  );
}

export function ReviewListSkeleton(): ReactElement {
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <XStack key={index} gap={GAP}>
          <YStack flex={1} gap={10}>
            <SkeletonBlock width="70%" height={16} />
            <SkeletonBlock width="45%" />
            <SkeletonBlock />
          </YStack>
          <SkeletonBlock width={PHOTO_SIDE} height={PHOTO_SIDE} />
        </XStack>
      ))}
    </Skeleton>
  );
}

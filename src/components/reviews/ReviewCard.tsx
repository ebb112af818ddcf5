import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { XStack, YStack } from "tamagui";
import type { Review } from "@/api/generated/endpoints";
import { ContentMenuButton } from "@/components/moderation/ContentMenuButton";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { Photo } from "@/components/ui/Photo";
import { Stars } from "@/components/ui/Stars";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { formatUserName } from "@/features/account/formatUserName";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import { FIELD_RADIUS } from "@/theme/metrics";
import { ReplyButton } from "./ReplyButton";

export function ReviewCard({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const relativeTime = useRelativeTime(review.created_at);
  const { id, author, photo_url: photoUrl, reply } = review;
  const authorName = formatUserName(t, author);
  const caption = t("reviews.photoBy", { name: authorName });

  return (
    <Card>
      <XStack alignItems="center" gap={10} marginRight={-12}>
        <Avatar name={author?.display_name ?? null} size={38} />
        <YStack flex={1}>
          <XStack alignItems="center" justifyContent="space-between" columnGap={8} flexWrap="wrap">
            <Text variant="bodyStrong" flexShrink={1}>
              {authorName}
            </Text>
            <Stars value={review.stars} />
          </XStack>
          <Text variant="caption">
            {t(`trades.name.${review.trade}`)} · {relativeTime}
          </Text>
        </YStack>
        <YStack marginLeft={-10}>
          <ContentMenuButton key={id} target={{ type: "review", id, author }} />
        </YStack>
      </XStack>
      {review.comment !== "" && <Text>{review.comment}</Text>}
      {photoUrl && (
        <Touchable
          aria-label={caption}
          onPress={() => navigation.navigate("PhotoViewer", { photoUrl, caption })}
        >
          <Photo
            url={photoUrl}
            thumbnailUrl={review.thumbnail_url}
            style={{ aspectRatio: 16 / 10, borderRadius: FIELD_RADIUS }}
          />
        </Touchable>
      )}
      {reply && (
        <YStack gap={2} padding={12} borderRadius={FIELD_RADIUS} backgroundColor="$input">
          <Text variant="captionStrong" color="$textSecondary">
            {t("reviews.reply.label")}
          </Text>
          <Text>{reply.text}</Text>
        </YStack>
      )}
      {review.can_reply && <ReplyButton key={id} reviewId={id} />}
    </Card>
  );
}

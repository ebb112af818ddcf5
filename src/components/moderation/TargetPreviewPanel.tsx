import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { XStack, YStack } from "tamagui";
import type {
  ReviewPreview,
  ShopPreview,
  TargetPreview,
  WorkerPreview,
} from "@/api/generated/endpoints";
import { Avatar } from "@/components/ui/Avatar";
import { IconTile } from "@/components/ui/IconTile";
import { Divider } from "@/components/ui/ListGroup";
import { Photo } from "@/components/ui/Photo";
import { Stars } from "@/components/ui/Stars";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { formatUserName } from "@/features/account/formatUserName";
import { SHOP_TYPE_STYLES } from "@/features/shops/shopTypes";
import { formatTradeNames } from "@/features/trades/trades";
import { FIELD_RADIUS, GAP } from "@/theme/metrics";

const PHOTO_SIZE = 72;

interface PreviewPhotoProps {
  photoUrl: string;
  thumbnailUrl?: string | null;
  caption: string;
}

function PreviewPhoto({ photoUrl, thumbnailUrl, caption }: PreviewPhotoProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t("moderation.preview.openPhoto")}
      onPress={() => navigation.navigate("PhotoViewer", { photoUrl, caption })}
    >
      <Photo
        url={thumbnailUrl ?? photoUrl}
        style={{ width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: 12 }}
      />
    </Touchable>
  );
}

function WorkerContent({ worker }: { worker: WorkerPreview }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <XStack alignItems="center" gap={GAP}>
        {worker.photo_url ? (
          <PreviewPhoto photoUrl={worker.photo_url} caption={worker.display_name} />
        ) : (
          <Avatar name={worker.display_name} size={44} />
        )}
        <YStack flex={1}>
          <Text variant="bodyStrong">{worker.display_name}</Text>
          <Text variant="caption">{formatTradeNames(t, worker.trades)}</Text>
        </YStack>
      </XStack>
      <Text variant="caption" color="$textPrimary">
        {worker.description}
      </Text>
    </>
  );
}

function ShopContent({ shop }: { shop: ShopPreview }): ReactElement {
  const { t } = useTranslation();
  return (
    <XStack alignItems="center" gap={GAP}>
      <IconTile {...SHOP_TYPE_STYLES[shop.shop_type]} />
      <YStack flex={1}>
        <Text variant="bodyStrong">{shop.name}</Text>
        <Text variant="caption">{shop.address ?? t(`shops.types.${shop.shop_type}`)}</Text>
      </YStack>
    </XStack>
  );
}

function ReviewContent({ review }: { review: ReviewPreview }): ReactElement {
  const { t } = useTranslation();
  const byline = t("moderation.preview.byline", {
    author: formatUserName(t, review.author),
    worker: review.worker.display_name,
  });

  return (
    <>
      <XStack alignItems="flex-start" gap={GAP}>
        {review.photo_url && (
          <PreviewPhoto
            photoUrl={review.photo_url}
            thumbnailUrl={review.thumbnail_url}
            caption={byline}
          />
        )}
        <YStack flex={1} gap={3}>
          <Stars value={review.stars} />
          {review.comment !== "" && (
            <Text variant="caption" color="$textPrimary">
              {review.comment}
            </Text>
          )}
          <Text variant="caption">{byline}</Text>
        </YStack>
      </XStack>
      {review.reply && (
        <>
          <Divider />
          <YStack gap={2}>
            <Text variant="captionStrong">
              {t(
                review.is_reply_removed
                  ? "moderation.preview.removedReply"
                  : "moderation.preview.reply",
              )}
            </Text>
            <Text variant="caption">{review.reply.text}</Text>
          </YStack>
        </>
      )}
    </>
  );
}

/** The reported content, untruncated and in its original language. */
export function TargetPreviewPanel({ preview }: { preview: TargetPreview | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <YStack gap={8} padding={10} borderRadius={FIELD_RADIUS} backgroundColor="$background">
      {preview === null && <Text variant="caption">{t("moderation.preview.deleted")}</Text>}
      {preview?.type === "worker" && <WorkerContent worker={preview} />}
      {preview?.type === "shop" && <ShopContent shop={preview} />}
      {preview?.type === "review" && <ReviewContent review={preview} />}
      {preview?.is_visible === false && (
        <Text variant="captionStrong" color="$warning">
          {t("moderation.preview.notVisible")}
        </Text>
      )}
    </YStack>
  );
}

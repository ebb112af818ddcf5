import { XStack, YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type {
  DeletedAccountPreview,
  ReviewPreview,
  ShopPreview,
  TargetPreview,
  WorkerPreview,
} from "@/api/generated/endpoints";
import { Avatar } from "@/components/ui/Avatar";
import { IconTile } from "@/components/ui/IconTile";
import { Divider } from "@/components/ui/ListGroup";
import { NameText } from "@/components/ui/NameText";
import { Stars } from "@/components/ui/Stars";
import { Text } from "@/components/ui/Text";
import { formatUserName } from "@/features/account/formatUserName";
import { formatWeeklyHours } from "@/features/hours/weeklyHours";
import { SHOP_TYPE_STYLES } from "@/features/shops/shopTypes";
import { formatTradeNames } from "@/features/trades/trades";
import { formatDateTime } from "@/i18n/formatters";
import { FIELD_RADIUS, GAP } from "@/theme/metrics";
import { formatPhone } from "@/utils/phone";
import { OrderEvidence } from "./OrderEvidence";
import { PreviewPhoto } from "./PreviewPhoto";
import { TargetLinks } from "./TargetLinks";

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
          <NameText variant="bodyStrong">{worker.display_name}</NameText>
          <Text variant="caption">{formatTradeNames(t, worker.trades)}</Text>
        </YStack>
      </XStack>
      <Text variant="caption" color="$textPrimary">
        {worker.description}
      </Text>
      {worker.work_photo_urls.length > 0 && (
        <XStack gap={6} flexWrap="wrap">
          {worker.work_photo_urls.map((url) => (
            <PreviewPhoto key={url} photoUrl={url} caption={worker.display_name} size={44} />
          ))}
        </XStack>
      )}
    </>
  );
}

function ShopContent({ shop }: { shop: ShopPreview }): ReactElement {
  const { t } = useTranslation();
  return (
    <XStack alignItems="flex-start" gap={GAP}>
      <IconTile {...SHOP_TYPE_STYLES[shop.shop_type]} />
      <YStack flex={1}>
        <NameText variant="bodyStrong">{shop.name}</NameText>
        <Text variant="caption">{shop.address ?? t(`shops.types.${shop.shop_type}`)}</Text>
        <Text variant="caption" color="$textPrimary">
          {shop.phone ? formatPhone(shop.phone) : t("moderation.preview.noPhone")}
        </Text>
        <Text variant="caption" color="$textPrimary">
          {shop.hours ? formatWeeklyHours(t, shop.hours) : t("moderation.preview.noHours")}
        </Text>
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
        {review.photo_url && <PreviewPhoto photoUrl={review.photo_url} caption={byline} />}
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

function DeletedAccountContent({ account }: { account: DeletedAccountPreview }): ReactElement {
  const { t } = useTranslation();
  const time = formatDateTime(t, account.deleted_at);
  return (
    <XStack alignItems="center" gap={GAP}>
      <Avatar name={null} size={44} />
      <YStack flex={1}>
        <Text variant="captionStrong">
          {t("moderation.preview.deletedAccount.deletedAt", { time })}
        </Text>
        <Text variant="caption">
          {t(`moderation.preview.deletedAccount.${account.successor_id ? "reused" : "unused"}`)}
        </Text>
        {account.is_account_suspended && (
          <Text variant="captionStrong" color="$warning">
            {t("moderation.outcomes.suspend_phone")}
          </Text>
        )}
      </YStack>
    </XStack>
  );
}

/** The reported content, untruncated and in its original language. */
export function TargetPreviewPanel({
  preview,
  title,
}: {
  preview: TargetPreview | null;
  title?: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <YStack gap={8} padding={10} borderRadius={FIELD_RADIUS} backgroundColor="$background">
      {title && (
        <Text variant="captionStrong" color="$textSecondary">
          {title}
        </Text>
      )}
      {preview === null && <Text variant="caption">{t("moderation.preview.deleted")}</Text>}
      {preview?.type === "worker" && <WorkerContent worker={preview} />}
      {preview?.type === "shop" && <ShopContent shop={preview} />}
      {preview?.type === "review" && <ReviewContent review={preview} />}
      {preview?.type === "order" && <OrderEvidence order={preview} />}
      {preview?.type === "deleted_account" && <DeletedAccountContent account={preview} />}
      {preview?.type === "user" && (
        <Text variant="bodyStrong">{preview.display_name ?? t("moderation.user.noName")}</Text>
      )}
      {preview?.is_visible === false && (
        <Text variant="captionStrong" color="$warning">
          {preview.type === "worker"
            ? t(`moderation.user.statuses.${preview.profile_status}`)
            : t("moderation.preview.notVisible")}
        </Text>
      )}
      {preview && <TargetLinks preview={preview} />}
    </YStack>
  );
}

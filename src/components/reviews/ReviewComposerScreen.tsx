import { YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetOrderQuery, type Order } from "@/api/generated/endpoints";
import { RatingField } from "@/components/form/RatingField";
import { TextField } from "@/components/form/TextField";
import { FailureBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { LoadPlaceholder } from "@/components/ui/LoadPlaceholder";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { formatUserName } from "@/features/account/formatUserName";
import { REVIEW_LIMITS, useReviewComposer } from "@/features/reviews/useReviewComposer";
import { useReviewPhoto } from "@/features/reviews/useReviewPhoto";
import { getLoadState } from "@/hooks/getLoadState";
import type { RootScreenProps } from "@/routes";
import { CARD_RADIUS } from "@/theme/metrics";
import { ReviewPhotoField } from "./ReviewPhotoField";

/** The form waits for the order, whose response also sets the clock that stamps the photo. */
export function ReviewComposerScreen({ route }: RootScreenProps<"ReviewComposer">): ReactElement {
  const { t } = useTranslation();
  const { orderId, wasInterrupted = false } = route.params;
  const query = useGetOrderQuery({ id: orderId });
  const order = query.currentData;
  if (order) return <ReviewForm order={order} wasInterrupted={wasInterrupted} />;

  return (
    <Screen header={<ScreenHeader title={t("reviews.composer.title")} />}>
      <LoadPlaceholder state={getLoadState(query)}>
        <Skeleton>
          {[110, 240, 120].map((height) => (
            <SkeletonBlock key={height} height={height} borderRadius={CARD_RADIUS} />
          ))}
        </Skeleton>
      </LoadPlaceholder>
    </Screen>
  );
}

function ReviewForm({
  order,
  wasInterrupted,
}: {
  order: Order;
  wasInterrupted: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { control, submitForm, isSubmitting, error, canSubmit } = useReviewComposer(order.id);
  const photo = useReviewPhoto(order.id, wasInterrupted);
  const workerName = formatUserName(t, order.worker);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t("reviews.composer.title")}
          subtitle={`${workerName} · ${t(`trades.name.${order.trade}`)}`}
        />
      }
      footer={
        <>
          <FailureBanner error={error} />
          <Button
            label={t("reviews.composer.submit")}
            isDisabled={!canSubmit}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <YStack paddingVertical={8}>
        <RatingField control={control} name="stars" label={t("reviews.composer.stars")} />
      </YStack>
      <ReviewPhotoField {...photo} />
      <TextField
        control={control}
        name="comment"
        label={t("reviews.composer.comment")}
        placeholder={t("reviews.composer.commentPlaceholder")}
        characterLimit={REVIEW_LIMITS.comment.maxLength}
        submitError={error}
        multiline
      />
    </Screen>
  );
}

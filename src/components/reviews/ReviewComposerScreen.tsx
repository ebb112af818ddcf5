import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetOrderQuery, type Order } from "../../api/generated/endpoints";
import { REVIEW_LIMITS, useReviewComposer } from "../../features/reviews/useReviewComposer";
import { useReviewPhoto } from "../../features/reviews/useReviewPhoto";
import type { RootScreenProps } from "../../routes";
import { RatingField } from "../form/RatingField";
import { TextField } from "../form/TextField";
import { FailureBanner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ErrorState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { Skeleton, SkeletonBlock } from "../ui/Skeleton";
import { ReviewPhotoField } from "./ReviewPhotoField";

/** The form waits for the order, whose response also sets the clock that stamps the photo. */
export function ReviewComposerScreen({ route }: RootScreenProps<"ReviewComposer">): ReactElement {
  const { t } = useTranslation();
  const { orderId, wasInterrupted = false } = route.params;
  const { currentData: order, error, isFetching, refetch } = useGetOrderQuery({ id: orderId });
  if (order) return <ReviewForm order={order} wasInterrupted={wasInterrupted} />;

  return (
    <Screen header={<ScreenHeader title={t("reviews.composer.title")} />}>
      {error && !isFetching ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Skeleton>
          {[110, 240, 120].map((height) => (
            <SkeletonBlock key={height} height={height} borderRadius={20} />
          ))}
        </Skeleton>
      )}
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
  const { control, submit, isSubmitting, error, canSubmit } = useReviewComposer(order.id);
  const photo = useReviewPhoto(order.id, wasInterrupted);
  const workerName = order.worker?.display_name ?? t("common.deletedUser");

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
            onPress={submit}
          />
        </>
      }
    >
      <Card>
        <RatingField control={control} name="stars" label={t("reviews.composer.stars")} />
      </Card>
      <ReviewPhotoField {...photo} />
      <TextField
        control={control}
        name="comment"
        label={t("reviews.composer.comment")}
        placeholder={t("reviews.composer.commentPlaceholder")}
        characterLimit={REVIEW_LIMITS.comment.maxLength}
        multiline
      />
    </Screen>
  );
}

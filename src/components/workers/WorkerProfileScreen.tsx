import BadgeCheck from "lucide-react-native/icons/badge-check";
import Pause from "lucide-react-native/icons/pause";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { XStack } from "tamagui";
import { ContentMenuButton } from "@/components/moderation/ContentMenuButton";
import { ReviewList } from "@/components/reviews/ReviewList";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadPlaceholder } from "@/components/ui/LoadPlaceholder";
import { Pill } from "@/components/ui/Pill";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { CardListSkeleton, Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { Heading } from "@/components/ui/Text";
import { useIsCurrentUser } from "@/features/account/useAccount";
import { useWorkerCall } from "@/features/calls/useWorkerCall";
import { useWorkerProfile } from "@/features/workers/useWorkerProfile";
import type { RootScreenProps } from "@/routes";
import { SaveWorkerButton } from "./SaveWorkerButton";
import { WorkerDescription } from "./WorkerDescription";
import { WorkerProfileFooter } from "./WorkerProfileFooter";
import { WorkerIdentity, WorkerStats } from "./WorkerSummary";
import { WorkerTerms } from "./WorkerTerms";

export function WorkerProfileScreen({
  navigation,
  route,
}: RootScreenProps<"WorkerProfile">): ReactElement {
  const { t } = useTranslation();
  const { workerId, card, trade } = route.params;
  const { worker, details, isNotFound, loadState } = useWorkerProfile(workerId, card);
  const isSelf = useIsCurrentUser(workerId);
  const callWorker = useWorkerCall();

  if (isNotFound) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          icon={UserRoundX}
          title={t("workers.gone.title")}
          message={t("workers.gone.message")}
        >
          <Button label={t("common.back")} onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }
  if (!worker)
    return (
      <Screen header={<ScreenHeader />}>
        <LoadPlaceholder state={loadState}>
          <CardListSkeleton leadingShape="circle" />
        </LoadPlaceholder>
      </Screen>
    );

  const contact = {
    ...worker,
    trade: worker.trades.find((offeredTrade) => offeredTrade === trade),
  };
  const actions = !isSelf && (
    <>
      {details && <SaveWorkerButton worker={details} />}
      <ContentMenuButton
        target={{ type: "worker", id: worker.id, name: worker.display_name }}
        onHidden={() => navigation.goBack()}
      />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader actions={actions} />}
      footer={<WorkerProfileFooter worker={contact} isSelf={isSelf} />}
    >
      <ReviewList
        workerId={workerId}
        header={
          <>
            <WorkerIdentity worker={worker} isSelf={isSelf} onCall={() => callWorker(contact)} />
            {details?.is_taking_orders === false && (
              <Banner tone="warning" icon={Pause} message={t("workers.notTakingOrders")} />
            )}
            <WorkerStats worker={worker} details={details} />
            {details && <WorkerDescription worker={details} />}
            {details && <WorkerTerms worker={details} />}
            {!details &&
              (loadState.error ? (
                <Banner
                  tone="neutral"
                  message={t("workers.detailsFailed")}
                  action={{ label: t("common.retry"), onPress: loadState.reloadData }}
                />
              ) : (
                <DescriptionSkeleton />
              ))}
            <XStack alignItems="center" justifyContent="space-between" gap={8} flexWrap="wrap">
              <Heading>{t("reviews.title")}</Heading>
              <Pill label={t("reviews.verified")} tone="success" icon={BadgeCheck} />
            </XStack>
          </>
        }
      />
    </Screen>
  );
}

function DescriptionSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock />
        <SkeletonBlock />
        <SkeletonBlock width="60%" />
      </Card>
    </Skeleton>
  );
}

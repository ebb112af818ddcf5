import Phone from "lucide-react-native/icons/phone";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useIsCurrentUser } from "../../features/account/useAccount";
import { useDialer } from "../../features/calls/useDialer";
import { useWorkerProfile } from "../../features/workers/useWorkerProfile";
import type { RootScreenProps } from "../../routes";
import { Button } from "../ui/Button";
import { EmptyState, ErrorState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { CardListSkeleton } from "../ui/Skeleton";
import { SaveWorkerButton } from "./SaveWorkerButton";
import { WorkerDescription } from "./WorkerDescription";
import { WorkerIdentity, WorkerStats } from "./WorkerSummary";
import { WorkerTerms } from "./WorkerTerms";

export function WorkerProfileScreen({
  navigation,
  route,
}: RootScreenProps<"WorkerProfile">): ReactElement {
  const { t } = useTranslation();
  const { workerId, card } = route.params;
  const { worker, details, isGone, error, reload } = useWorkerProfile(workerId, card);
  const isSelf = useIsCurrentUser(workerId);
  const dial = useDialer();

  if (isGone) {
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
        {error ? (
          <ErrorState error={error} onRetry={reload} />
        ) : (
          <CardListSkeleton leadingShape="circle" />
        )}
      </Screen>
    );

  const call = () => worker.phone && dial(worker.phone);
  return (
    <Screen
      header={
        <ScreenHeader actions={details && !isSelf && <SaveWorkerButton worker={details} />} />
      }
      footer={
        worker.phone && !isSelf && <Button label={t("workers.call")} icon={Phone} onPress={call} />
      }
    >
      <WorkerIdentity worker={worker} isSelf={isSelf} onCall={call} />
      <WorkerStats worker={worker} details={details} />
      {details && <WorkerDescription worker={details} />}
      {details && <WorkerTerms worker={details} />}
    </Screen>
  );
}

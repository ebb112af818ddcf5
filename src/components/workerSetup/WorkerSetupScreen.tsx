import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetOwnWorkerProfileQuery } from "../../api/generated/endpoints";
import { useAccount } from "../../features/account/useAccount";
import type { RootScreenProps } from "../../routes";
import { ErrorState } from "../ui/EmptyState";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { CardListSkeleton } from "../ui/Skeleton";
import { WorkerSetupForm } from "./WorkerSetupForm";

export function WorkerSetupScreen({ route }: RootScreenProps<"WorkerSetup">): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  // Fixed at mount, so that the form stays in place when saving creates the profile.
  const [isEditing] = useState(account?.has_worker_profile ?? false);
  const {
    data: profile,
    error,
    isFetching,
    refetch,
  } = useGetOwnWorkerProfileQuery(undefined, { skip: !isEditing });

  if (!isEditing || profile)
    return <WorkerSetupForm profile={profile} pickedArea={route.params?.area} />;
  return (
    <Screen header={<ScreenHeader title={t("workerSetup.editTitle")} />}>
      {error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <CardListSkeleton />}
    </Screen>
  );
}

import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetOwnWorkerProfileQuery } from "@/api/generated/endpoints";
import { LoadPlaceholder } from "@/components/ui/LoadPlaceholder";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { CardListSkeleton } from "@/components/ui/Skeleton";
import { useAccount } from "@/features/account/useAccount";
import { getLoadState } from "@/hooks/getLoadState";
import type { RootScreenProps } from "@/routes";
import { WorkerSetupForm } from "./WorkerSetupForm";

export function WorkerSetupScreen({ route }: RootScreenProps<"WorkerSetup">): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  // Fixed at mount, so that the form stays in place when saving creates the profile.
  const [isEditing] = useState(account?.has_worker_profile ?? false);
  const query = useGetOwnWorkerProfileQuery(undefined, { skip: !isEditing });
  const profile = query.data;

  if (!isEditing || profile) return <WorkerSetupForm profile={profile} params={route.params} />;
  return (
    <Screen header={<ScreenHeader title={t("workerSetup.editTitle")} />}>
      <LoadPlaceholder state={getLoadState(query)}>
        <CardListSkeleton />
      </LoadPlaceholder>
    </Screen>
  );
}

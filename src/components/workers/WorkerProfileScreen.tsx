import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { LoadPlaceholder } from "@/components/ui/LoadPlaceholder";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { useRecordProfileView } from "@/features/statistics/useInteractions";
import { useWorkerProfile } from "@/features/workers/useWorkerProfile";
import type { RootScreenProps } from "@/routes";
import { WorkerProfileContent } from "./WorkerProfileContent";

export function WorkerProfileScreen({
  navigation,
  route,
}: RootScreenProps<"WorkerProfile">): ReactElement {
  const { t } = useTranslation();
  const { workerId, card, trade } = route.params;
  const profile = useWorkerProfile(workerId);
  const worker = profile.details ?? card;
  useRecordProfileView(workerId);

  if (worker && !profile.isNotFound) {
    // A link can replace the worker of an open profile.
    return <WorkerProfileContent key={workerId} worker={worker} profile={profile} trade={trade} />;
  }

  return (
    <Screen header={<ScreenHeader />}>
      {profile.isNotFound ? (
        <EmptyState
          icon={UserRoundX}
          title={t("workers.gone.title")}
          message={t("workers.gone.message")}
        >
          <Button label={t("common.back")} onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <LoadPlaceholder state={profile.loadState}>
          <Skeleton>
            <SkeletonBlock height={110} />
            <SkeletonBlock
              width={88}
              height={88}
              borderRadius={44}
              marginTop={-56}
              marginLeft={8}
              borderWidth={4}
              borderColor="$background"
            />
            <SkeletonBlock width="65%" height={26} />
            <SkeletonBlock width="45%" />
            <SkeletonBlock height={52} marginVertical={8} />
            <SkeletonBlock />
            <SkeletonBlock width="70%" />
          </Skeleton>
        </LoadPlaceholder>
      )}
    </Screen>
  );
}

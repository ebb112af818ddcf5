import EyeOff from "lucide-react-native/icons/eye-off";
import Pause from "lucide-react-native/icons/pause";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OpenOrderNotice } from "@/components/orders/OpenOrderNotice";
import { Banner } from "@/components/ui/Banner";
import { StaleDataBanner } from "@/components/ui/StaleDataBanner";
import { useHideActions } from "@/features/moderation/useHideActions";
import { useCachedWorkerReviews } from "@/features/reviews/useWorkerReviews";
import { isPaused, type ListedWorker } from "@/features/workers/listedWorker";
import type { WorkerProfile } from "@/features/workers/useWorkerProfile";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";

interface WorkerNoticesProps {
  worker: ListedWorker;
  profile: WorkerProfile;
}

export function WorkerNotices({ worker, profile }: WorkerNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { details, loadState, updatedAt, copyNote } = profile;
  // The review list shows the same banner when its own data is stale.
  const hasListBanner = useCachedWorkerReviews(worker.id).isStale;
  const { unhideTarget } = useHideActions();
  const unhideWorker = useExclusiveAction(() =>
    unhideTarget({
      target_type: "worker",
      target_id: worker.id,
      display_name: worker.display_name,
    }),
  );

  return (
    <>
      {!hasListBanner && (
        <StaleDataBanner
          error={loadState.error}
          updatedAt={updatedAt}
          copyNote={copyNote}
          onRetry={loadState.reloadData}
        />
      )}
      <OpenOrderNotice workerId={worker.id} />
      {details?.is_hidden && (
        <Banner
          tone="neutral"
          icon={EyeOff}
          message={t("profile.hidden")}
          action={{ label: t("profile.unhide"), onPress: unhideWorker }}
        />
      )}
      {isPaused(worker) && (
        <Banner tone="warning" icon={Pause} message={t("workers.notTakingOrders")} />
      )}
    </>
  );
}

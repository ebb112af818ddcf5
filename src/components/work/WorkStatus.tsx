import Clock from "lucide-react-native/icons/clock";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetSupportQuery, type OwnWorkerProfile, type Rating } from "@/api/generated/endpoints";
import { NotificationPrompt } from "@/components/orders/NotificationPrompt";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/ListGroup";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useOrderSummary } from "@/features/orders/useOrderSummary";
import { useTakingOrders } from "@/features/work/useTakingOrders";
import { RatingSummary } from "./RatingSummary";

/** The top of the dashboard: whether clients can find the worker, the rating, and reminders. */
export function WorkStatus({
  profile,
  rating,
}: {
  profile: OwnWorkerProfile;
  rating: Rating | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const [isTakingOrders, setTakingOrders] = useTakingOrders(profile);
  const overdueCount = useOrderSummary()?.worker_overdue_count ?? 0;
  const isActive = profile.status === "active";

  return (
    <>
      {!isActive && <SuspensionBanner />}
      {(isActive || rating) && (
        <Card>
          {isActive && (
            <SwitchRow
              label={t("work.takingOrders")}
              description={
                isTakingOrders
                  ? t("work.visible", { radius: profile.area_radius_km })
                  : t("work.paused")
              }
              isOn={isTakingOrders}
              onChange={setTakingOrders}
            />
          )}
          {isActive && rating && <Divider marginHorizontal={-16} />}
          {rating && <RatingSummary rating={rating} />}
        </Card>
      )}
      {overdueCount > 0 && (
        <Banner tone="warning" icon={Clock} message={t("work.overdue", { count: overdueCount })} />
      )}
      {isActive && <NotificationPrompt />}
    </>
  );
}

function SuspensionBanner(): ReactElement {
  const { t } = useTranslation();
  const contact = useGetSupportQuery().data?.contact;
  return (
    <Banner
      icon={ShieldAlert}
      message={
        contact
          ? `${t("work.suspended")} ${t("work.suspendedContact", { contact })}`
          : t("work.suspended")
      }
    />
  );
}

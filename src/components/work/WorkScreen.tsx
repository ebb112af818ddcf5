import { useNavigation } from "@react-navigation/native";
import Inbox from "lucide-react-native/icons/inbox";
import Pencil from "lucide-react-native/icons/pencil";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetOwnRatingQuery, useGetOwnWorkerProfileQuery } from "@/api/generated/endpoints";
import { OrderList, OrderListSkeleton } from "@/components/orders/OrderList";
import { ReviewList } from "@/components/reviews/ReviewList";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconButton } from "@/components/ui/IconButton";
import { LoadPlaceholder } from "@/components/ui/LoadPlaceholder";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { getLoadState } from "@/hooks/getLoadState";
import { WorkStatus } from "./WorkStatus";

const SECTIONS = ["active", "history", "reviews"] as const;

export function WorkScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("active");
  const profileQuery = useGetOwnWorkerProfileQuery();
  const profile = profileQuery.data;
  const { data: rating } = useGetOwnRatingQuery();

  const isNarrow = useIsNarrowScreen();
  const editAction = {
    label: t("work.editProfile"),
    icon: Pencil,
    onPress: () => navigation.navigate("WorkerSetup"),
  };

  const header = (
    <TabHeader
      title={t("work.title")}
      actions={
        isNarrow ? (
          <IconButton {...editAction} />
        ) : (
          <Button {...editAction} variant="outline" size="small" />
        )
      }
    />
  );
  if (!profile)
    return (
      <Screen header={header}>
        <LoadPlaceholder state={getLoadState(profileQuery)}>
          <OrderListSkeleton />
        </LoadPlaceholder>
      </Screen>
    );

  const listHeader = (
    <>
      <WorkStatus profile={profile} rating={rating} />
      <SegmentedControl
        label={t("work.title")}
        options={SECTIONS.map((value) => ({ value, label: t(`work.sections.${value}`) }))}
        value={section}
        onChange={setSection}
      />
    </>
  );

  return (
    <Screen isScrollable={false} header={header}>
      {section === "reviews" ? (
        <ReviewList workerId={profile.user_id} header={listHeader} />
      ) : (
        <OrderList
          role="worker"
          group={section}
          header={listHeader}
          emptyState={
            <EmptyState
              icon={Inbox}
              title={t(`work.empty.${section}.title`)}
              message={t(`work.empty.${section}.message`)}
              isCompact
            />
          }
        />
      )}
    </Screen>
  );
}

import { useNavigation } from "@react-navigation/native";
import Inbox from "lucide-react-native/icons/inbox";
import Pencil from "lucide-react-native/icons/pencil";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetOwnRatingQuery, useGetOwnWorkerProfileQuery } from "../../api/generated/endpoints";
import { getLoadState } from "../../features/queries/getLoadState";
import { OrderList, OrderListSkeleton } from "../orders/OrderList";
import { ReviewList } from "../reviews/ReviewList";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { IconButton } from "../ui/IconButton";
import { LoadPlaceholder } from "../ui/LoadPlaceholder";
import { Screen } from "../ui/Screen";
import { TabHeader } from "../ui/ScreenHeader";
import { SegmentedControl } from "../ui/SegmentedControl";
import { useIsNarrowScreen } from "../ui/useIsNarrowScreen";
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

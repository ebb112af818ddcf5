import { useNavigation } from "@react-navigation/native";
import ClipboardList from "lucide-react-native/icons/clipboard-list";
import PhoneOutgoing from "lucide-react-native/icons/phone-outgoing";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { OrderGroup } from "@/api/generated/endpoints";
import { FindWorkerButton } from "@/components/search/FindWorkerButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListGroup, ListRow } from "@/components/ui/ListGroup";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/ScreenHeader";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useGroupSuffixes } from "@/features/orders/useGroupSuffixes";
import { useOrderSummary } from "@/features/orders/useOrderSummary";
import { useRecentCalls } from "@/features/orders/useRecentCalls";
import { NotificationPrompt } from "./NotificationPrompt";
import { OrderList } from "./OrderList";

const GROUPS: OrderGroup[] = ["active", "history"];

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [group, setGroup] = useState<OrderGroup>("active");
  const activeCount = useOrderSummary()?.client_active_count ?? 0;
  const labelSuffixes = useGroupSuffixes("client");
  const lastCallWithoutOrder = useRecentCalls().find(
    ({ order, isTakingOrders }) => order === null && isTakingOrders,
  )?.call;

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <TabHeader title={t("orders.title")} />
          <SegmentedControl
            label={t("orders.title")}
            options={GROUPS.map((value) => ({
              value,
              label: t(`orders.groups.${value}`) + labelSuffixes[value],
            }))}
            value={group}
            onChange={setGroup}
          />
        </>
      }
    >
      <OrderList
        key={group}
        role="client"
        group={group}
        header={
          group === "active" && (
            <>
              {activeCount > 0 && <NotificationPrompt />}
              {lastCallWithoutOrder && (
                <ListGroup>
                  <ListRow
                    icon={PhoneOutgoing}
                    label={t("orders.recentCalls.title")}
                    description={t("orders.recentCalls.reminder", {
                      name: lastCallWithoutOrder.display_name,
                    })}
                    onPress={() => navigation.navigate("RecentCalls")}
                  />
                </ListGroup>
              )}
            </>
          )
        }
        emptyState={
          <EmptyState
            icon={ClipboardList}
            title={t(`orders.empty.${group}.title`)}
            message={t(`orders.empty.${group}.message`)}
          >
            <FindWorkerButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}

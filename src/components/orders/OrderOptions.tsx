import { useNavigation } from "@react-navigation/native";
import CheckCheck from "lucide-react-native/icons/check-check";
import Flag from "lucide-react-native/icons/flag";
import Repeat from "lucide-react-native/icons/repeat";
import Store from "lucide-react-native/icons/store";
import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { OrderDetails, ParticipantRole } from "@/api/generated/endpoints";
import { ReportSheet } from "@/components/moderation/ReportSheet";
import { ListGroup, ListRow } from "@/components/ui/ListGroup";
import { useShowSheet } from "@/components/ui/SheetHost";
import type { MenuTarget } from "@/features/moderation/targets";
import { isOrderOpen } from "@/features/orders/orderRules";
import { useOrderAgain } from "@/features/orders/useOrderAgain";
import { useOrderTransitions } from "@/features/orders/useOrderTransitions";
import { SHOP_TYPE_BY_TRADE } from "@/features/shops/shopTypes";
import { TerminationSheet } from "./TerminationSheet";
import { TransitionSheet } from "./TransitionSheet";

const ENDING_ROW_PROPS = { icon: X, tone: "danger", trailingIcon: null } as const;

interface OrderOptionsProps {
  order: OrderDetails;
  role: ParticipantRole;
  reportTarget: MenuTarget;
}

/** What a party can do with an order besides the footer's main action. */
export function OrderOptions({ order, role, reportTarget }: OrderOptionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const transitions = useOrderTransitions(order.id);
  const orderAgain = useOrderAgain(order);
  const showSheet = useShowSheet();
  const [isTerminating, setIsTerminating] = useState(false);
  const isClient = role === "client";
  const isAccepted = order.state === "accepted";
  const shopType = SHOP_TYPE_BY_TRADE[order.trade];

  return (
    <>
      <ListGroup isPlain hasTopDivider>
        {isClient && isAccepted && !order.completion_requested_at && (
          <ListRow
            icon={CheckCheck}
            label={t("orders.transitions.requestCompletion.title")}
            description={t("orders.completionRequest.description")}
            onPress={() => transitions.requestTransition("requestCompletion")}
          />
        )}
        {isOrderOpen(order) && (
          <ListRow
            icon={Store}
            label={t("orders.nearbyShops", { type: t(`shops.types.${shopType}`) })}
            onPress={() =>
              navigation.navigate(
                "Tabs",
                { screen: "Shops", params: { type: shopType } },
                { pop: true },
              )
            }
          />
        )}
        {isClient && order.worker && order.cancellation_reason === "unfinished" && (
          <ListRow
            icon={Flag}
            label={t("orders.termination.report")}
            onPress={() => showSheet((props) => <ReportSheet {...props} target={reportTarget} />)}
          />
        )}
        {/* The footer holds Order again unless it holds Leave review. */}
        {orderAgain && order.review_deadline && (
          <ListRow icon={Repeat} label={t("orders.orderAgain")} onPress={orderAgain} />
        )}
        {isClient && order.state === "requested" && (
          <ListRow
            {...ENDING_ROW_PROPS}
            label={t("orders.transitions.cancel.label")}
            onPress={() => transitions.requestTransition("cancel")}
          />
        )}
        {isAccepted && (
          <ListRow
            {...ENDING_ROW_PROPS}
            label={t("orders.termination.open")}
            onPress={() => setIsTerminating(true)}
          />
        )}
      </ListGroup>
      <TransitionSheet transitions={transitions} />
      <TerminationSheet
        orderId={order.id}
        role={role}
        isOpen={isTerminating && isAccepted}
        onClose={() => setIsTerminating(false)}
      />
    </>
  );
}

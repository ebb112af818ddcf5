import { useNavigation } from "@react-navigation/native";
import CheckCheck from "lucide-react-native/icons/check-check";
import Flag from "lucide-react-native/icons/flag";
import Repeat from "lucide-react-native/icons/repeat";
import Store from "lucide-react-native/icons/store";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { OrderDetails, ParticipantRole } from "@/api/generated/endpoints";
import { ReportSheet } from "@/components/moderation/ReportSheet";
import { Button } from "@/components/ui/Button";
import { ListGroup, ListRow } from "@/components/ui/ListGroup";
import { useShowSheet } from "@/components/ui/SheetHost";
import type { MenuTarget } from "@/features/moderation/targets";
import { isOrderOpen } from "@/features/orders/orderRules";
import { useOrderAgain } from "@/features/orders/useOrderAgain";
import { useOrderTransitions } from "@/features/orders/useOrderTransitions";
import { SHOP_TYPE_BY_TRADE } from "@/features/shops/shopTypes";
import { TerminationSheet } from "./TerminationSheet";
import { TransitionSheet } from "./TransitionSheet";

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
      <ListGroup>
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
      </ListGroup>
      {isClient && order.state === "requested" && (
        <Button
          label={t("orders.transitions.cancel.label")}
          variant="plain"
          size="small"
          onPress={() => transitions.requestTransition("cancel")}
        />
      )}
      {isAccepted && (
        <Button
          label={t("orders.termination.open")}
          variant="plain"
          size="small"
          onPress={() => setIsTerminating(true)}
        />
      )}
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

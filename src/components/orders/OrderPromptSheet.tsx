import { useNavigation } from "@react-navigation/native";
import { XStack } from "@tamagui/stacks";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormSheet } from "@/components/form/FormSheet";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { useOpenOrder } from "@/features/orders/useOpenOrder";
import { useOrderForm } from "@/features/orders/useOrderForm";
import { listTradeOptions } from "@/features/trades/trades";
import { useAppSelector } from "@/store/hooks";
import type { OrderPrompt } from "@/store/orderPromptSlice";
import { FIELD_HEIGHT } from "@/theme/metrics";
import { AddressField } from "./AddressField";
import { OpenOrderLink } from "./OpenOrderNotice";

/** The sheet that records an order, over whichever screen asked for it. */
export function OrderPromptSheet(): ReactElement[] {
  const prompts = useAppSelector((state) => state.orderPrompts);
  return prompts.map((prompt) => <OrderFormSheet key={prompt.id} prompt={prompt} />);
}

function OrderFormSheet({ prompt }: { prompt: OrderPrompt }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const form = useOrderForm(prompt);
  const { closeSheet } = form;
  const { worker, reason, status } = prompt;
  const isOpen = status === "open";
  const isAfterCall = reason === "afterCall";
  const isCallBack = reason === "callBack";
  const openOrder = useOpenOrder(worker.id, isOpen && isAfterCall);
  const [isFormRequested, setIsFormRequested] = useState(false);

  // An open order that loads late must not replace a form in use.
  const isFormInUse = isFormRequested || form.isTouched;

  if (isAfterCall && openOrder && !isFormInUse) {
    return (
      <BottomSheet isOpen={isOpen} onClose={closeSheet} title={t("orders.prompt.openTitle")}>
        <OpenOrderLink
          order={openOrder}
          onPress={() => {
            closeSheet();
            navigation.navigate("Order", { orderId: openOrder.id });
          }}
        />
        <Button label={t("common.close")} onPress={closeSheet} />
        <Button
          label={t("orders.prompt.another")}
          variant="plain"
          size="small"
          onPress={() => setIsFormRequested(true)}
        />
      </BottomSheet>
    );
  }

  return (
    <FormSheet
      form={form}
      isOpen={isOpen}
      onClose={closeSheet}
      submitLabel={t(isCallBack ? "orders.prompt.callBackSubmit" : "orders.prompt.submit")}
      cancelLabel={isAfterCall ? t("orders.prompt.notNow") : undefined}
      title={t(`orders.prompt.title.${reason}`)}
      description={t(
        isCallBack ? "orders.prompt.callBackDescription" : "orders.prompt.description",
      )}
    >
      {worker.trades.length > 1 && (
        <SelectField
          control={form.control}
          name="trade"
          isLabelHidden
          label={t("orders.prompt.trade")}
          options={listTradeOptions(t, worker.trades)}
        />
      )}
      <TextField
        control={form.control}
        name="note"
        label={t("orders.prompt.note")}
        isLabelHidden
        placeholder={t("orders.prompt.notePlaceholder")}
        multiline
        style={{ minHeight: isNarrow ? FIELD_HEIGHT : 76 }}
      />
      <AddressField form={form} />
      <XStack gap={8}>
        <Icon icon={ShieldCheck} size={18} color="accent" />
        <Text variant="caption" flex={1}>
          {t("orders.prompt.sharing")}
        </Text>
      </XStack>
    </FormSheet>
  );
}

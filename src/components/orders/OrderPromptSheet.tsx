import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormSheet } from "@/components/form/FormSheet";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import { NOTE_LIMITS, useOrderForm } from "@/features/orders/useOrderForm";
import { listTradeOptions } from "@/features/trades/trades";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { orderPromptClosed, type OrderPrompt } from "@/store/orderPromptSlice";

/** The one sheet that records an order, over whichever screen asked for it. */
export function OrderPromptSheet(): ReactElement | null {
  const { prompt, isOpen } = useAppSelector((state) => state.orderPrompt);
  return prompt && <OrderFormSheet prompt={prompt} isOpen={isOpen} />;
}

function OrderFormSheet({
  prompt,
  isOpen,
}: {
  prompt: OrderPrompt;
  isOpen: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useOrderForm(prompt);
  const { worker, reason } = prompt;
  const isCallBack = reason === "callBack";
  const closeSheet = () => dispatch(orderPromptClosed());

  return (
    <FormSheet
      form={form}
      isOpen={isOpen}
      onClose={closeSheet}
      submitLabel={t(isCallBack ? "orders.prompt.title.callBack" : "orders.record")}
      cancelLabel={reason === "afterCall" ? t("orders.prompt.notNow") : undefined}
      title={t(`orders.prompt.title.${reason}`)}
      description={t(
        isCallBack ? "orders.prompt.callBackDescription" : "orders.prompt.description",
        { name: worker.display_name },
      )}
    >
      <SelectField
        control={form.control}
        name="trade"
        label={t("orders.prompt.trade")}
        options={listTradeOptions(t, worker.trades)}
      />
      <TextField
        control={form.control}
        name="note"
        label={t("orders.prompt.note")}
        placeholder={t("common.optional")}
        characterLimit={NOTE_LIMITS.maxLength}
        multiline
        style={{ minHeight: 76 }}
      />
    </FormSheet>
  );
}

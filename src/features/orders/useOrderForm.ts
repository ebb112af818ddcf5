import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { CONSTRAINTS } from "@/api/generated/constraints";
import { useCreateOrderMutation, type Trade } from "@/api/generated/endpoints";
import { TRADES } from "@/features/trades/trades";
import { createTextSchema } from "@/hooks/createTextSchema";
import type { SheetFormFlow } from "@/hooks/formFlow";
import { useFeedback } from "@/hooks/useFeedback";
import { useAppDispatch } from "@/store/hooks";
import { orderPromptClosed, type OrderPrompt } from "@/store/orderPromptSlice";

export const NOTE_LIMITS = CONSTRAINTS.OrderInput.note;

export function useOrderForm(prompt: OrderPrompt): SheetFormFlow<{ trade: Trade; note: string }> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showSuccess } = useFeedback();
  const [createOrder, { isLoading, error, reset: clearError }] = useCreateOrderMutation();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(
      z.object({ trade: z.enum(TRADES), note: createTextSchema(t, NOTE_LIMITS) }),
    ),
    defaultValues: { note: "" },
  });
  const { worker, reason } = prompt;

  useEffect(
    () => reset({ trade: prompt.worker.trade ?? prompt.worker.trades[0], note: "" }),
    [prompt, reset],
  );

  const submitForm = handleSubmit(async (values) => {
    const { data: order } = await createOrder({ orderInput: { worker_id: worker.id, ...values } });
    if (!order) return;
    dispatch(orderPromptClosed());
    showSuccess(
      t(reason === "callBack" ? "orders.prompt.callBackSent" : "orders.prompt.recorded"),
      {
        label: t("orders.view"),
        onPress: () => navigation.navigate("Order", { orderId: order.id }),
      },
    );
  });

  return {
    control,
    submitForm,
    isSubmitting: isLoading,
    error,
    hasUnsavedText: formState.dirtyFields.note ?? false,
    resetForm() {
      reset();
      clearError();
    },
  };
}

import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { hasFailureCode, toFailure } from "@/api/failures";
import { CONSTRAINTS } from "@/api/generated/constraints";
import { useCreateOrderMutation, type Trade } from "@/api/generated/endpoints";
import { usePointPicker } from "@/features/location/usePointPicker";
import { TRADES } from "@/features/trades/trades";
import { createTextSchema } from "@/hooks/createTextSchema";
import type { SheetFormFlow } from "@/hooks/formFlow";
import { useOpenSheets } from "@/hooks/openSheets";
import { useFeedback } from "@/hooks/useFeedback";
import { useScriptConverter } from "@/i18n/languages";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { addressUsed, orderAddressSchema } from "@/store/lastAddressSlice";
import { orderPromptStatusChanged, type OrderPrompt } from "@/store/orderPromptSlice";
import type { Coordinates } from "@/utils/geography";

const LIMITS = CONSTRAINTS.OrderInput;

interface OrderValues {
  trade: Trade;
  note: string;
  address: string;
  point: Coordinates | null;
}

export interface OrderForm extends SheetFormFlow<OrderValues> {
  hasPoint: boolean;
  /** The user has typed or opened the map, or the order is being sent. */
  isTouched: boolean;
  closeSheet(): void;
  pickAddressPoint(): Promise<void>;
  handleAddressEdit(): void;
  clearAddress(): void;
}

export function useOrderForm({ id, worker, reason }: OrderPrompt): OrderForm {
  const { t } = useTranslation();
  const convertScript = useScriptConverter();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showSuccess } = useFeedback();
  const { runAfterSheetsClose } = useOpenSheets();
  const pickPoint = usePointPicker();
  const lastAddress = useAppSelector((state) => state.lastAddress);
  const [hasOpenedMap, setHasOpenedMap] = useState(false);
  const [hasPickedPoint, setHasPickedPoint] = useState(false);
  const [createOrder, { isLoading, error }] = useCreateOrderMutation();
  const { control, handleSubmit, getValues, setValue, setError, formState } = useForm<OrderValues>({
    resolver: zodResolver(
      orderAddressSchema.extend({
        trade: z.enum(TRADES),
        note: createTextSchema(t, LIMITS.note),
        address: createTextSchema(t, LIMITS.address),
      }),
    ),
    defaultValues: {
      trade: worker.trades.find((trade) => trade === worker.trade) ?? worker.trades[0],
      note: "",
      ...lastAddress,
    },
  });
  const point = useWatch({ control, name: "point" });

  function setStatus(status: OrderPrompt["status"]): void {
    dispatch(orderPromptStatusChanged({ id, status }));
  }

  const submitForm = handleSubmit(async ({ point, ...values }) => {
    const { data: order, error: failure } = await createOrder({
      orderInput: {
        worker_id: worker.id,
        ...values,
        address_lat: point?.lat,
        address_lng: point?.lng,
      },
    });
    if (hasFailureCode(failure, "objectionable_text")) {
      const field = toFailure(failure).field === "address" ? "address" : "note";
      setError(field, { message: t("errors.objectionable_text") }, { shouldFocus: true });
    }
    if (!order) return;
    dispatch(addressUsed({ address: values.address, point }));
    setStatus("closed");
    showSuccess(
      t(reason === "callBack" ? "orders.prompt.callBackSent" : "orders.prompt.recorded"),
      {
        label: t("orders.view"),
        onPress: () =>
          runAfterSheetsClose(() => navigation.navigate("Order", { orderId: order.id })),
      },
    );
  });

  async function pickAddressPoint(): Promise<void> {
    setHasOpenedMap(true);
    setStatus("pickingPoint");
    const picked = await pickPoint({ title: t("orders.address.pickerTitle"), initialPoint: point });
    setStatus("open");
    if (!picked) return;
    setValue("point", picked.point);
    setHasPickedPoint(true);
    const isTyped = getValues("address") !== "" && getValues("address") !== lastAddress.address;
    if (picked.address && !isTyped)
      setValue("address", convertScript(picked.address.label), { shouldDirty: true });
  }

  const hasUnsavedText = Boolean(formState.dirtyFields.note || formState.dirtyFields.address);
  return {
    control,
    submitForm,
    isSubmitting: isLoading,
    error,
    hasUnsavedText,
    isTouched: hasUnsavedText || hasOpenedMap || isLoading,
    closeSheet: () => setStatus("closed"),
    hasPoint: point !== null,
    pickAddressPoint,
    // The remembered point belongs to the remembered text, and would misdirect the worker otherwise.
    handleAddressEdit: () => !hasPickedPoint && setValue("point", null),
    clearAddress() {
      setValue("address", "", { shouldValidate: true });
      setValue("point", null);
    },
  };
}

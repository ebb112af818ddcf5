import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { WorkerContact } from "./recentCallsSlice";

export interface OrderPrompt {
  worker: WorkerContact;
  reason: "afterCall" | "record" | "callBack";
}

/** The prompt outlasts `isOpen`, so that the sheet keeps its content while it closes. */
export const orderPromptSlice = createSlice({
  name: "orderPrompt",
  initialState: { prompt: null as OrderPrompt | null, isOpen: false },
  reducers: {
    orderPromptOpened: (_state, action: PayloadAction<OrderPrompt>) => ({
      prompt: action.payload,
      isOpen: true,
    }),
    orderPromptClosed(state) {
      state.isOpen = false;
    },
  },
});

export const { orderPromptOpened, orderPromptClosed } = orderPromptSlice.actions;

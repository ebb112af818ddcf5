import { createSlice, nanoid, type PayloadAction } from "@reduxjs/toolkit";
import type { WorkerContact } from "./recentCallsSlice";

export interface OrderPrompt {
  id: string;
  worker: WorkerContact;
  reason: "afterCall" | "record" | "callBack";
  /** A closed prompt stays until the next one opens, so that its sheet can slide out. */
  status: "open" | "pickingPoint" | "closed";
}

/**
 * The order forms. There can be several, because a link or a notification can lead from the map
 * of one form to another worker.
 */
export const orderPromptSlice = createSlice({
  name: "orderPrompts",
  initialState: [] as OrderPrompt[],
  reducers: {
    /** It does nothing while a form is on screen, as after a double tap or a late dialer. */
    orderPromptOpened: {
      prepare: (request: Pick<OrderPrompt, "worker" | "reason">) => ({
        payload: { ...request, id: nanoid(), status: "open" as const },
      }),
      reducer: (prompts, { payload: prompt }: PayloadAction<OrderPrompt>) =>
        prompts.some(({ status }) => status === "open")
          ? prompts
          : [...prompts.filter(({ status }) => status !== "closed"), prompt],
    },
    orderPromptStatusChanged(
      prompts,
      { payload }: PayloadAction<Pick<OrderPrompt, "id" | "status">>,
    ) {
      const prompt = prompts.find(({ id }) => id === payload.id);
      if (prompt && prompt.status !== "closed") prompt.status = payload.status;
    },
  },
});

export const { orderPromptOpened, orderPromptStatusChanged } = orderPromptSlice.actions;

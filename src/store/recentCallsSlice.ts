import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { api, type Trade, type WorkerCard } from "../api/generated/endpoints";

const MAX_RECENT_CALLS = 20;

/** Enough of a worker to call them or record an order. */
export type WorkerContact = Pick<
  WorkerCard,
  "id" | "display_name" | "photo_url" | "phone" | "trades"
> & {
  /** The trade that the user searched for. */
  trade?: Trade;
};

export interface RecentCall extends WorkerContact {
  calledAt: number;
  hasOrder: boolean;
}

/** The latest call to each worker, newest first. It never leaves the device. */
export const recentCallsSlice = createSlice({
  name: "recentCalls",
  initialState: [] as RecentCall[],
  reducers: {
    callStarted: (calls, { payload: call }: PayloadAction<Omit<RecentCall, "hasOrder">>) =>
      [{ ...call, hasOrder: false }, ...calls.filter(({ id }) => id !== call.id)].slice(
        0,
        MAX_RECENT_CALLS,
      ),
    recentCallsCleared: () => [],
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(api.endpoints.createOrder.matchFulfilled, (calls, { payload: order }) =>
        calls.map((call) => (call.id === order.worker_id ? { ...call, hasOrder: true } : call)),
      )
      .addMatcher(api.endpoints.createHide.matchFulfilled, (calls, { payload: hide }) =>
        calls.filter((call) => hide.target_type !== "worker" || call.id !== hide.target_id),
      ),
});

export const { callStarted, recentCallsCleared } = recentCallsSlice.actions;

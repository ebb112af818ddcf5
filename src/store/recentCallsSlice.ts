import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { ENUMS } from "@/api/generated/constraints";
import { api } from "@/api/generated/endpoints";

const MAX_RECENT_CALLS = 20;

/** The fields that calling a worker and recording an order need. */
const workerContactSchema = z.object({
  id: z.string(),
  display_name: z.string(),
  photo_url: z.string().nullable(),
  phone: z.string().nullable(),
  trades: z.array(z.enum(ENUMS.Trade)),
  /** The trade that the user searched for. */
  trade: z.enum(ENUMS.Trade).optional(),
});
export type WorkerContact = z.infer<typeof workerContactSchema>;

export const recentCallsSchema = z.array(
  workerContactSchema.extend({ calledAt: z.number(), hasOrder: z.boolean() }),
);
export type RecentCall = z.infer<typeof recentCallsSchema>[number];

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

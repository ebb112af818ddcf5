import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { hasFailureCode } from "@/api/failures";
import { ENUMS } from "@/api/generated/constraints";
import { api, type Contact } from "@/api/generated/endpoints";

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

export const recentCallsSchema = z.array(workerContactSchema.extend({ calledAt: z.number() }));
export type RecentCall = z.infer<typeof recentCallsSchema>[number];

function refreshCalls(
  calls: RecentCall[],
  requestedIds: string[],
  contacts: Contact[],
): RecentCall[] {
  return calls.flatMap((call) => {
    if (!requestedIds.includes(call.id)) return [call];
    const contact = contacts.find(({ id }) => id === call.id);
    return contact ? [{ ...call, ...workerContactSchema.parse(contact) }] : [];
  });
}

/** The latest call to each worker, newest first. The server stores no list of calls. */
export const recentCallsSlice = createSlice({
  name: "recentCalls",
  initialState: [] as RecentCall[],
  reducers: {
    callStarted: (calls, { payload: call }: PayloadAction<RecentCall>) =>
      [call, ...calls.filter(({ id }) => id !== call.id)].slice(0, MAX_RECENT_CALLS),
    recentCallsCleared: () => [],
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(api.endpoints.listContacts.matchFulfilled, (calls, { meta, payload }) =>
        refreshCalls(calls, meta.arg.originalArgs.workerIds.split(","), payload.items),
      )
      .addMatcher(api.endpoints.getWorker.matchRejected, (calls, { meta, payload: error }) =>
        hasFailureCode(error, "not_found")
          ? calls.filter((call) => call.id !== meta.arg.originalArgs.id)
          : calls,
      )
      .addMatcher(api.endpoints.createHide.matchFulfilled, (calls, { payload: hide }) =>
        calls.filter((call) => hide.target_type !== "worker" || call.id !== hide.target_id),
      ),
});

export const { callStarted, recentCallsCleared } = recentCallsSlice.actions;

import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { z } from "zod";
import { hasFailureCode, isOutcomeUnknown, toFailure } from "@/api/failures";
import { ENUMS } from "@/api/generated/constraints";
import { api } from "@/api/generated/endpoints";

const pendingCodeSchema = z.object({
  phone: z.string(),
  purpose: z.enum(ENUMS.CodePurpose),
  /** By the phone's clock. */
  sentAt: z.number(),
});
export type PendingCode = z.infer<typeof pendingCodeSchema>;

export const verificationSchema = z.object({
  pendingCode: pendingCodeSchema.nullable(),
  /** A deletion succeeded or went unanswered, so a 401 means that the account is gone. */
  mayBeDeleted: z.boolean(),
});

const initialState: z.infer<typeof verificationSchema> = { pendingCode: null, mayBeDeleted: false };

const { requestCode, verifyCode, deleteAccount, getAccount } = api.endpoints;

function isCodeUnusable(error: unknown): boolean {
  return (
    hasFailureCode(error, "code_expired", "code_attempts_exhausted") ||
    toFailure(error).attemptsLeft === 0
  );
}

/** The code that was sent by SMS and can still be entered, also after Back or a restart. */
export const verificationSlice = createSlice({
  name: "verification",
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addMatcher(requestCode.matchFulfilled, (state, { meta }) => {
        const { phone, purpose = "sign_in" } = meta.arg.originalArgs.codeRequest;
        state.pendingCode = { phone, purpose, sentAt: meta.fulfilledTimeStamp };
      })
      .addMatcher(verifyCode.matchFulfilled, () => initialState)
      .addMatcher(
        isAnyOf(verifyCode.matchRejected, deleteAccount.matchRejected),
        (state, { payload: error }) => {
          if (isCodeUnusable(error)) state.pendingCode = null;
        },
      )
      .addMatcher(deleteAccount.matchFulfilled, (state) => {
        state.mayBeDeleted = true;
      })
      .addMatcher(deleteAccount.matchRejected, (state, { payload: error }) => {
        if (isOutcomeUnknown(error)) state.mayBeDeleted = true;
      })
      .addMatcher(getAccount.matchFulfilled, (state) => {
        state.mayBeDeleted = false;
      }),
});

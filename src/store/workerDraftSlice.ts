import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { ENUMS } from "@/api/generated/constraints";
import { coordinatesSchema } from "@/utils/geography";

export const HOURS_MODES = ["unlisted", "schedule", "always"] as const;

const workerFormValuesSchema = z.object({
  photoUrl: z.string().nullable(),
  trades: z.array(z.enum(ENUMS.Trade)),
  description: z.string(),
  descriptionLanguage: z.enum(ENUMS.Language),
  area: coordinatesSchema.nullable(),
  radiusKm: z.number(),
  hoursMode: z.enum(HOURS_MODES),
  workDays: z.array(z.enum(ENUMS.Weekday)),
  opensAt: z.string(),
  closesAt: z.string(),
  price: z.string(),
  showPhone: z.boolean(),
});
export type WorkerFormValues = z.infer<typeof workerFormValuesSchema>;

export const workerDraftSchema = z.object({ values: workerFormValuesSchema.nullable() });

/** The values of the worker's form, stored while the camera is open. */
export const workerDraftSlice = createSlice({
  name: "workerDraft",
  initialState: { values: null as WorkerFormValues | null },
  reducers: {
    workerDraftChanged(state, action: PayloadAction<WorkerFormValues | null>) {
      state.values = action.payload;
    },
  },
});

export const { workerDraftChanged } = workerDraftSlice.actions;

import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { ENUMS } from "@/api/generated/constraints";
import { coordinatesSchema } from "@/utils/geography";

const weekdaySchema = z.enum(ENUMS.Weekday);

const workerFormValuesSchema = z.object({
  photoUrl: z.string().nullable(),
  /** A photo that is taken and not yet uploaded. */
  photoFileUri: z.string().nullable(),
  trades: z.array(z.enum(ENUMS.Trade)),
  description: z.string(),
  descriptionLanguage: z.enum(ENUMS.Language),
  area: coordinatesSchema.nullable(),
  radiusKm: z.number(),
  hours: z
    .record(weekdaySchema, z.array(z.object({ opens_at: z.string(), closes_at: z.string() })))
    .nullable(),
  price: z.string(),
  showPhone: z.boolean(),
});
export type WorkerFormValues = z.infer<typeof workerFormValuesSchema>;
export type WorkerField = keyof WorkerFormValues;

/** Version 1 stored one range for all working days. */
const version1ValuesSchema = z
  .looseObject({
    hoursMode: z.enum(["unlisted", "schedule", "always"]),
    workDays: z.array(weekdaySchema),
    opensAt: z.string(),
    closesAt: z.string(),
  })
  .transform(({ hoursMode, workDays, opensAt, closesAt, ...values }) => {
    const getRanges = (weekday: (typeof workDays)[number]) => {
      if (hoursMode === "always") return [{ opens_at: "00:00", closes_at: "24:00" }];
      return workDays.includes(weekday) ? [{ opens_at: opensAt, closes_at: closesAt }] : [];
    };
    const hours = Object.fromEntries(ENUMS.Weekday.map((weekday) => [weekday, getRanges(weekday)]));
    return { ...values, hours: hoursMode === "unlisted" ? null : hours };
  });

export const workerDraftSchema = z.object({
  values: z.preprocess(
    (values) => version1ValuesSchema.safeParse(values).data ?? values ?? {},
    workerFormValuesSchema.partial(),
  ),
  stepIndex: z.int().default(0),
});

const initialState: z.infer<typeof workerDraftSchema> = { values: {}, stepIndex: 0 };

/**
 * The fields of the worker profile that the user has edited and not saved, and the step of the
 * first setup. A save sends only these fields.
 */
export const workerDraftSlice = createSlice({
  name: "workerDraft",
  initialState,
  reducers: {
    workerDraftChanged(state, action: PayloadAction<Partial<WorkerFormValues>>) {
      Object.assign(state.values, action.payload);
    },
    /** It does nothing when the photo was removed or discarded during the upload. */
    profilePhotoUploaded(
      { values },
      { payload }: PayloadAction<{ fileUri: string; photoUrl: string }>,
    ) {
      if (values.photoFileUri !== payload.fileUri) return;
      values.photoUrl = payload.photoUrl;
      values.photoFileUri = null;
    },
    workerDraftFieldsCleared(state, action: PayloadAction<readonly WorkerField[]>) {
      for (const field of action.payload) delete state.values[field];
    },
    workerDraftCleared: () => initialState,
    setupStepChanged(state, action: PayloadAction<number>) {
      state.stepIndex = action.payload;
    },
  },
});

export const {
  workerDraftChanged,
  profilePhotoUploaded,
  workerDraftFieldsCleared,
  workerDraftCleared,
  setupStepChanged,
} = workerDraftSlice.actions;

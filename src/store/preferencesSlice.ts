import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { ENUMS } from "@/api/generated/constraints";
import type { Language } from "@/api/generated/endpoints";

export const preferencesSchema = z.object({
  /** Null until the language picker has been completed. */
  language: z.enum(ENUMS.Language).nullable(),
  appearance: z.enum(["system", "light", "dark"]),
});
type PreferencesState = z.infer<typeof preferencesSchema>;
export type Appearance = PreferencesState["appearance"];

const initialState: PreferencesState = { language: null, appearance: "system" };

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    languageSelected(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
    appearanceSelected(state, action: PayloadAction<Appearance>) {
      state.appearance = action.payload;
    },
  },
});

export const { languageSelected, appearanceSelected } = preferencesSlice.actions;

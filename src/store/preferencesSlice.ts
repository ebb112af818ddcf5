import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { ENUMS } from "@/api/generated/constraints";
import type { LanguageChoice } from "@/i18n/languages";

export const preferencesSchema = z.object({
  /** Null until the language picker has been completed. */
  language: z.enum(ENUMS.Language).nullable(),
  script: z.enum(ENUMS.Script).default("latin"),
  appearance: z.enum(["system", "light", "dark"]),
});
type PreferencesState = z.infer<typeof preferencesSchema>;
export type Appearance = PreferencesState["appearance"];

const initialState: PreferencesState = { language: null, script: "latin", appearance: "system" };

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    languageSelected(state, action: PayloadAction<LanguageChoice>) {
      state.language = action.payload.language;
      state.script = action.payload.script;
    },
    appearanceSelected(state, action: PayloadAction<Appearance>) {
      state.appearance = action.payload;
    },
  },
});

export const { languageSelected, appearanceSelected } = preferencesSlice.actions;

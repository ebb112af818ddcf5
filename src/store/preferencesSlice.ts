import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Language } from "../api/generated/endpoints";

export type Appearance = "system" | "light" | "dark";

interface PreferencesState {
  /** Null until the language picker has been completed. */
  language: Language | null;
  appearance: Appearance;
}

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

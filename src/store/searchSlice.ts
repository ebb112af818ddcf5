import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Language } from "../api/generated/endpoints";
import { estimateDistanceKm, type Coordinates } from "../utils/geography";

export const SEARCH_RADII_KM = [5, 10, 25, 50] as const;
export type SearchRadius = (typeof SEARCH_RADII_KM)[number];

/** Smaller moves keep the centre, and with it the cached results. */
const MIN_MOVE_KM = 0.1;

export type SearchCentre = Coordinates &
  (
    | { mode: "gps" }
    | { mode: "place"; placeId: string; names: Record<Language, string> }
    | { mode: "address"; label: string }
  );

interface SearchState {
  centre: SearchCentre | null;
  radiusKm: SearchRadius;
}

const initialState: SearchState = { centre: null, radiusKm: 10 };

export const searchSlice = createSlice({
  name: "search",
  initialState,
  reducers: {
    centreSelected(state, action: PayloadAction<SearchCentre | null>) {
      state.centre = action.payload;
    },
    positionReceived(state, { payload: position }: PayloadAction<Coordinates>) {
      const isUnmoved =
        state.centre?.mode === "gps" && estimateDistanceKm(state.centre, position) < MIN_MOVE_KM;
      if (!isUnmoved) state.centre = { mode: "gps", ...position };
    },
    radiusSelected(state, action: PayloadAction<SearchRadius>) {
      state.radiusKm = action.payload;
    },
  },
});

export const { centreSelected, positionReceived, radiusSelected } = searchSlice.actions;

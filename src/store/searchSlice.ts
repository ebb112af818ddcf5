import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { ENUMS } from "@/api/generated/constraints";
import { coordinatesSchema, estimateDistanceKm, type Coordinates } from "@/utils/geography";

export const SEARCH_RADII_KM = [5, 10, 25, 50] as const;
export type SearchRadius = (typeof SEARCH_RADII_KM)[number];

/** Smaller moves keep the centre, and with it the cached results. */
const MIN_MOVE_KM = 0.1;

const namesSchema = z.record(z.enum(ENUMS.Language), z.string());

const searchCentreSchema = z.discriminatedUnion("mode", [
  coordinatesSchema.extend({ mode: z.literal("gps") }),
  coordinatesSchema.extend({
    mode: z.literal("place"),
    placeId: z.string(),
    names: namesSchema,
  }),
  coordinatesSchema.extend({
    mode: z.literal("address"),
    /** The name in the language of the search. State version 1 has no `names`. */
    label: z.string(),
    names: namesSchema.optional(),
  }),
  coordinatesSchema.extend({ mode: z.literal("point") }),
]);
export type SearchCentre = z.infer<typeof searchCentreSchema>;

export const searchStateSchema = z.object({
  centre: searchCentreSchema.nullable(),
  radiusKm: z.literal(SEARCH_RADII_KM),
});
type SearchState = z.infer<typeof searchStateSchema>;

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

import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";

export const orderAddressSchema = z.object({
  address: z.string(),
  point: z.object({ lat: z.number(), lng: z.number() }).nullable(),
});
type OrderAddress = z.infer<typeof orderAddressSchema>;

const initialState: OrderAddress = { address: "", point: null };

/** The address of the last recorded order. An order without one erases it. */
export const lastAddressSlice = createSlice({
  name: "lastAddress",
  initialState,
  reducers: {
    addressUsed: (_state, action: PayloadAction<OrderAddress>) => action.payload,
  },
});

export const { addressUsed } = lastAddressSlice.actions;

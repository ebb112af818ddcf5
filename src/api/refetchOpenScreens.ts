import type { UnknownAction } from "@reduxjs/toolkit";
import { baseApi } from "./baseApi";

/** Refetches what the open screens show, as after a lost network. A list fetches only its first page. */
export function refetchOpenScreens(): UnknownAction {
  return baseApi.internalActions.onOnline();
}

import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import { rememberReducer } from "redux-remember";
import { api } from "@/api/generated/endpoints";
import type { RequestContext } from "@/api/requestContext";
import type { DeviceServices } from "@/device/types";
import { selectDefaultLanguage } from "@/i18n/languages";
import { removeMissingItems, restoreStoredCopies } from "./cacheMiddleware";
import { eraseEndedAddresses } from "./eraseEndedAddresses";
import { createPersistenceEnhancer } from "./persistence";
import { rootReducer, type RootState } from "./rootReducer";
import { clockOffsetMeasured } from "./serverClockSlice";
import { endRefusedSession, restoreSession } from "./sessionThunks";

export type AppDispatch = ThunkDispatch<RootState, RequestContext, UnknownAction>;
type AppStore = Omit<Store<RootState>, "dispatch"> & { dispatch: AppDispatch };

/** Starts restoring stored state at once; `session.isRestored` tells when it is done. */
export function createAppStore(device: DeviceServices): AppStore {
  const requestContext: RequestContext = {
    device,
    getToken: () => store.getState().session.token,
    getLanguage: () =>
      store.getState().preferences.language ?? selectDefaultLanguage(device.languages),
    onServerTime: (serverTime) => store.dispatch(clockOffsetMeasured(serverTime - Date.now())),
    onUnauthenticated: (token) => void store.dispatch(endRefusedSession(token)),
  };

  const store: AppStore = configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: requestContext },
        // Both checks walk the whole API cache on every action in development.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(removeMissingItems, restoreStoredCopies, eraseEndedAddresses, api.middleware),
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers().concat(createPersistenceEnhancer(device.storage)),
  });

  // The first change of state is the rehydration.
  const unsubscribe = store.subscribe(() => {
    unsubscribe();
    void store.dispatch(restoreSession());
  });
  return store;
}

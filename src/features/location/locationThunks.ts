import { locationStatusChanged } from "@/store/locationSlice";
import type { AppThunk, RootState } from "@/store/rootReducer";
import { centreSelected, positionReceived } from "@/store/searchSlice";
import type { Coordinates } from "@/utils/geography";
import { withTimeout } from "@/utils/withTimeout";

const POSITION_TIMEOUT_MS = 8000;

function isFollowingDevice({ search: { centre }, session }: RootState): boolean {
  return session.token !== null && (centre === null || centre.mode === "gps");
}

/** Reads the permission without prompting and, unless the user chose a place, moves the centre. */
export function refreshLocation(): AppThunk {
  return async (dispatch, getState, { device: { location } }) => {
    const permission = await location.getPermission();
    if (permission !== "granted") {
      if (isFollowingDevice(getState())) dispatch(centreSelected(null));
      dispatch(locationStatusChanged(permission));
      return;
    }

    function applyPosition(position: Coordinates | null): void {
      const state = getState();
      // Results are cached by centre, so moving it without a network would leave none to show.
      const isCentreFixed = state.search.centre !== null && !state.api.config.online;
      // The user may choose a place while the position is awaited.
      if (position && isFollowingDevice(state) && !isCentreFixed)
        dispatch(positionReceived(position));
    }

    if (isFollowingDevice(getState())) {
      dispatch(locationStatusChanged("locating"));
      applyPosition(await location.getLastKnownPosition().catch(() => null));
      applyPosition(
        await withTimeout(location.getCurrentPosition(), POSITION_TIMEOUT_MS).catch(() => null),
      );
    }
    dispatch(locationStatusChanged(getState().search.centre ? "located" : "unavailable"));
  };
}

/** Resolves to the device's position, or to null. Call it only after a tap, because it may prompt. */
export function requestPosition(): AppThunk<Promise<Coordinates | null>> {
  return async (dispatch, _getState, { device }) => {
    const { location } = device;
    if ((await location.getPermission()) === "blocked") {
      await device.openSystemSettings();
      return null;
    }
    const permission = await location.requestPermission();
    if (permission !== "granted") {
      dispatch(locationStatusChanged(permission));
      return null;
    }

    dispatch(locationStatusChanged("locating"));
    const position =
      (await location.getLastKnownPosition().catch(() => null)) ??
      (await withTimeout(location.getCurrentPosition(), POSITION_TIMEOUT_MS).catch(() => null));
    dispatch(locationStatusChanged(position ? "located" : "unavailable"));
    return position;
  };
}

/** Makes the device's position the search centre, and resolves to whether that worked. */
export function followDeviceLocation(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const previousCentre = getState().search.centre;
    const position = await dispatch(requestPosition());
    const centre = getState().search.centre;
    const hasChosenPlace = centre !== previousCentre && centre?.mode !== "gps";
    if (!position || hasChosenPlace) return false;

    dispatch(positionReceived(position));
    void dispatch(refreshLocation());
    return true;
  };
}

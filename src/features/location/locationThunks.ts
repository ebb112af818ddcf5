import type { LocationService } from "@/device/types";
import { locationStatusChanged } from "@/store/locationSlice";
import type { AppThunk, RootState } from "@/store/rootReducer";
import { centreSelected, positionReceived } from "@/store/searchSlice";
import type { Coordinates } from "@/utils/geography";
import { withTimeout } from "@/utils/withTimeout";

const POSITION_TIMEOUT_MS = 8000;

function isFollowingDevice({ search: { centre }, session }: RootState): boolean {
  return session.token !== null && (centre === null || centre.mode === "gps");
}

function readCurrentPosition(location: LocationService): Promise<Coordinates | null> {
  return withTimeout(location.getCurrentPosition(), POSITION_TIMEOUT_MS).catch(() => null);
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

    if (!isFollowingDevice(getState())) {
      dispatch(locationStatusChanged("located"));
      return;
    }

    function applyPosition(position: Coordinates | null): void {
      // The user may choose a place while the position is awaited.
      if (position && isFollowingDevice(getState())) dispatch(positionReceived(position));
    }

    dispatch(locationStatusChanged("locating"));
    const recentPosition = await location.getLastKnownPosition().catch(() => null);
    applyPosition(recentPosition);
    const currentPosition = await readCurrentPosition(location);
    applyPosition(currentPosition);
    dispatch(
      locationStatusChanged((currentPosition ?? recentPosition) ? "located" : "unavailable"),
    );
  };
}

/** Resolves to the device's position, or to null. Call it only after a tap, because it may prompt. */
export function requestPosition(): AppThunk<Promise<Coordinates | null>> {
  return async (dispatch, _getState, { device }) => {
    const { location } = device;
    // Android reports "blocked" after Back on its first prompt, although it would prompt again.
    const wasBlocked = (await location.getPermission()) === "blocked";
    const permission = await location.requestPermission();
    if (permission !== "granted") {
      dispatch(locationStatusChanged(permission));
      if (wasBlocked && permission === "blocked") await device.openSystemSettings();
      return null;
    }

    dispatch(locationStatusChanged("locating"));
    await location.enableServices();
    const position =
      (await location.getLastKnownPosition().catch(() => null)) ??
      (await readCurrentPosition(location));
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

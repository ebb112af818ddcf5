import { api, type SignInResult } from "@/api/generated/endpoints";
import type { AppThunk } from "./rootReducer";
import { sessionEnded, sessionStarted, type SessionEndReason } from "./sessionSlice";

export function startSession({ token, user }: SignInResult): AppThunk {
  return async (dispatch, _getState, { device }) => {
    // If the token cannot be stored, the session still lasts until the app closes.
    await Promise.allSettled([device.tokenStorage.writeToken(token)]);
    dispatch(
      api.util.upsertQueryEntries([{ endpointName: "getAccount", arg: undefined, value: user }]),
    );
    dispatch(sessionStarted(token));
  };
}

/** The one way in which a session ends: sign-out, a 401 or account deletion. */
export function endSession(reason?: SessionEndReason): AppThunk {
  return async (dispatch, _getState, { device }) => {
    dispatch(sessionEnded(reason));
    dispatch(api.util.resetApiState());
    await Promise.allSettled([device.tokenStorage.deleteToken(), device.clearUserFiles()]);
  };
}

/** Ends the session of `token`, which the server has refused. */
export function endRefusedSession(token: string): AppThunk {
  return async (dispatch, getState) => {
    // A deletion revokes the token before it replies, and ending the session would abort it.
    const mutations = dispatch(api.util.getRunningMutationsThunk());
    await Promise.all(mutations.filter(({ arg }) => arg.endpointName === "deleteAccount"));
    // A late response to an earlier session must not end the current one.
    const { session, verification } = getState();
    if (token !== session.token) return;
    await dispatch(endSession(verification.mayBeDeleted ? "deleted" : "expired"));
  };
}

/** iOS keeps the token across a reinstall, which shows as a token without a chosen language. */
export function restoreSession(): AppThunk {
  return async (dispatch, getState, { device }) => {
    const token = await device.tokenStorage.readToken();
    if (token && getState().preferences.language) dispatch(sessionStarted(token));
    else await dispatch(endSession());
  };
}

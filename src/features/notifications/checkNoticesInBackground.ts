import { configureStore } from "@reduxjs/toolkit";
import { api } from "@/api/generated/endpoints";
import type { RequestContext } from "@/api/requestContext";
import type { DeviceServices } from "@/device/types";
import { createI18n } from "@/i18n/createI18n";
import { selectDefaultLanguage, toLocale } from "@/i18n/languages";
import {
  buildNotification,
  buildReviewReminder,
  claimNotices,
  listUnannounced,
} from "./announcements";

/**
 * Announces what the closed app has missed, and rejects when a request fails. The app may be
 * running too, so this uses a store of its own that persists nothing.
 */
export async function checkNoticesInBackground(device: DeviceServices): Promise<void> {
  const { notifications } = device;
  const token = await device.tokenStorage.readToken();
  if (!token || (await notifications.getPermission()) !== "granted") return;

  let clockOffsetMs = 0;
  const requestContext: RequestContext = {
    device,
    getToken: () => token,
    getLanguage: () => selectDefaultLanguage(device.languages),
    onServerTime: (serverTime) => (clockOffsetMs = serverTime - Date.now()),
    // The app ends the session at its next launch.
    onUnauthenticated: () => undefined,
  };
  const { dispatch } = configureStore({
    reducer: { [api.reducerPath]: api.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: requestContext } }).concat(api.middleware),
  });
  const { listNotices, getAccount, getOrderSummary, markNoticesAnnounced } = api.endpoints;

  const notices = listUnannounced((await dispatch(listNotices.initiate()).unwrap()).items);
  if (notices.length === 0) return;
  const [account, summary] = await Promise.all([
    dispatch(getAccount.initiate()).unwrap(),
    dispatch(getOrderSummary.initiate()).unwrap(),
  ]);
  const isSignedOut = (await device.tokenStorage.readToken()) !== token;
  if (isSignedOut || !account.notifications_enabled) return;

  const { t } = createI18n(toLocale({ language: account.ui_lang, script: account.ui_script }));
  for (const notice of claimNotices(device, notices))
    await notifications.showNotification(buildNotification(t, notice));
  await notifications.replaceScheduledNotifications(
    summary.review_reminders.map((reminder) => buildReviewReminder(t, reminder, clockOffsetMs)),
  );
  const noticeIds = { notice_ids: notices.map((notice) => notice.id) };
  await dispatch(markNoticesAnnounced.initiate({ noticeIds })).unwrap();
}

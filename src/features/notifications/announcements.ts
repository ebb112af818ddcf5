import type { TFunction } from "i18next";
import type { Notice, ReviewReminder } from "@/api/generated/endpoints";
import type { DeviceServices, LocalNotification, ScheduledNotification } from "@/device/types";
import { formatUserName } from "@/features/account/formatUserName";

// The open app and the background check can fetch a notice before the server knows it is announced.
const claimedIdsByDevice = new WeakMap<DeviceServices, Set<string>>();

/** Returns, oldest first, the `notices` that this process has not yet returned. */
export function claimNotices(device: DeviceServices, notices: Notice[]): Notice[] {
  const claimedIds = claimedIdsByDevice.get(device) ?? new Set<string>();
  claimedIdsByDevice.set(device, claimedIds);
  const newNotices = notices.filter((notice) => !claimedIds.has(notice.id)).reverse();
  for (const notice of newNotices) claimedIds.add(notice.id);
  return newNotices;
}

export function listUnannounced(notices: Notice[] = []): Notice[] {
  return notices.filter((notice) => !notice.is_announced);
}

/** It replaces the order's previous notification, and holds neither the note nor the address. */
export function buildNotification(t: TFunction, { id, kind, order }: Notice): LocalNotification {
  const title = t(`orders.notices.${kind}`);
  if (!order) return { id, title, body: "", orderId: null };
  const name = formatUserName(t, { display_name: order.other_party_name });
  return {
    id: order.id,
    title,
    body: `${name} · ${t(`trades.name.${order.trade}`)}`,
    orderId: order.id,
  };
}

export function buildReviewReminder(
  t: TFunction,
  reminder: ReviewReminder,
  clockOffsetMs: number,
): ScheduledNotification {
  return {
    id: `review:${reminder.order_id}`,
    title: t("orders.reviewReminder.title"),
    body: t("orders.reviewReminder.body", { name: reminder.worker_name }),
    orderId: reminder.order_id,
    time: Date.parse(reminder.remind_at) - clockOffsetMs,
  };
}

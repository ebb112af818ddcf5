import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { api, useListNoticesQuery, type Notice } from "@/api/generated/endpoints";
import { useDevice } from "@/device/DeviceContext";
import { useAccount } from "@/features/account/useAccount";
import { useIsForeground } from "@/hooks/deviceStatus";
import { useOpenSheets } from "@/hooks/openSheets";
import { useShowToast } from "@/hooks/ToastProvider";
import { useAppDispatch } from "@/store/hooks";
import { buildNotification, claimNotices, listUnannounced } from "./announcements";

const MAX_TOAST_LINES = 3;

/** Announces each change once, whenever it is fetched, and opens it when it is tapped. */
export function useNoticeAnnouncer(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const device = useDevice();
  const showToast = useShowToast();
  const { runAfterSheetsClose } = useOpenSheets();
  const isEnabled = useAccount()?.notifications_enabled;
  const isForeground = useIsForeground();
  const { data, fulfilledTimeStamp } = useListNoticesQuery();

  function openNotice(orderId: string | null): void {
    runAfterSheetsClose(() =>
      orderId ? navigation.navigate("Order", { orderId }) : navigation.navigate("Standing"),
    );
  }

  /** A toast replaces the previous one, so it lists several. Decisions lead: they have no badge. */
  function showNoticeToast(notices: Notice[]): void {
    const sorted = [
      ...notices.filter(({ order }) => !order),
      ...notices.filter(({ order }) => order),
    ];
    if (sorted.length === 0) return;
    const titles = new Set(sorted.map(({ kind }) => t(`orders.notices.${kind}`)));
    showToast({
      message: [...titles].slice(0, MAX_TOAST_LINES).join("\n"),
      action: { label: t("orders.view"), onPress: () => openNotice(sorted[0]?.order?.id ?? null) },
    });
  }

  const announceNotices = useEffectEvent(async () => {
    const notices = listUnannounced(data?.items);
    if (notices.length === 0) return;
    const isPermitted = (await device.notifications.getPermission()) === "granted";
    if (!isPermitted && !isForeground) return;

    const newNotices = claimNotices(device, notices);
    if (isEnabled && !isPermitted) showNoticeToast(newNotices);
    if (isEnabled && isPermitted) {
      for (const notice of newNotices)
        await device.notifications.showNotification(buildNotification(t, notice));
    }
    const noticeIds = { notice_ids: notices.map((notice) => notice.id) };
    await dispatch(api.endpoints.markNoticesAnnounced.initiate({ noticeIds }, { track: false }));
  });
  useEffect(() => void announceNotices(), [fulfilledTimeStamp]);

  const handlePress = useEffectEvent(openNotice);
  useEffect(
    () => device.notifications.onNotificationPress((orderId) => handlePress(orderId)),
    [device],
  );
}

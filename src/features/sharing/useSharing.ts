import { useTranslation } from "react-i18next";
import type { WorkerDetails } from "@/api/generated/endpoints";
import { useDevice } from "@/device/DeviceContext";
import { formatTradeNames } from "@/features/trades/trades";
import { useCopyText } from "@/hooks/useCopyText";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";

/** Opens the system's share sheet, or copies `text` when that fails. */
function useShareText(text: string): () => Promise<void> {
  const device = useDevice();
  const copyText = useCopyText();
  return useExclusiveAction(() => device.shareText(text).catch(() => copyText(text)));
}

export function useWorkerSharing(worker: WorkerDetails): {
  url: string;
  shareWorker(): Promise<void>;
} {
  const { t } = useTranslation();
  const { apiUrl } = useDevice();
  const url = worker.share_url.startsWith("/") ? apiUrl + worker.share_url : worker.share_url;
  const title = `${worker.display_name} · ${formatTradeNames(t, worker.trades)}`;
  return { url, shareWorker: useShareText(`${title}\n${url}`) };
}

export function useWorkerInvitation(): () => Promise<void> {
  const { t } = useTranslation();
  const { apiUrl } = useDevice();
  return useShareText(`${t("sharing.invite.text")}\n${apiUrl}/join`);
}

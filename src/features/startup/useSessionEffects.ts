import { useAccountLanguageSync } from "@/features/account/useAccountLanguageSync";
import { useLocationSync } from "@/features/location/useLocationSync";
import { useBackgroundNotifications } from "@/features/notifications/useBackgroundNotifications";
import { useNoticeAnnouncer } from "@/features/notifications/useNoticeAnnouncer";
import { useOrderEvents } from "@/features/orders/useOrderEvents";
import { useInterruptedCapture } from "@/features/photos/useInterruptedCapture";
import { useReviewDraftCleanup } from "@/features/reviews/useReviewDraftCleanup";
import { useLinkedWorkerNavigation } from "@/features/sharing/useWorkerLinks";
import { usePendingWorkPhoto } from "@/features/workers/useWorkPhotoUpload";
import { usePendingWorkerSetup } from "@/features/workerSetup/usePendingWorkerSetup";
import { useWorkerDraftCleanup } from "@/features/workerSetup/useWorkerDraftCleanup";

/** The effects that run while a user is signed in. */
export function useSessionEffects(): void {
  useLocationSync();
  useAccountLanguageSync();
  useOrderEvents();
  useNoticeAnnouncer();
  useBackgroundNotifications();
  usePendingWorkerSetup();
  usePendingWorkPhoto();
  useInterruptedCapture();
  useLinkedWorkerNavigation();
  useWorkerDraftCleanup();
  useReviewDraftCleanup();
}

import { useAccountLanguageSync } from "../account/useAccountLanguageSync";
import { useLocationSync } from "../location/useLocationSync";
import { useOrderEvents } from "../orders/useOrderEvents";
import { useInterruptedReview } from "../reviews/useInterruptedReview";
import { useInterruptedWorkerSetup } from "../workerSetup/useInterruptedWorkerSetup";
import { usePendingWorkerSetup } from "../workerSetup/usePendingWorkerSetup";

/** What runs for as long as a user is signed in. */
export function useSessionEffects(): void {
  useLocationSync();
  useAccountLanguageSync();
  useOrderEvents();
  usePendingWorkerSetup();
  useInterruptedReview();
  useInterruptedWorkerSetup();
}

import { useEffect, useEffectEvent } from "react";
import { hasFailureCode } from "@/api/failures";
import { useLookUpWorkerMutation, type SavedWorker } from "@/api/generated/endpoints";
import { useSearchCentre } from "@/features/location/useSearchCentre";
import { parsePhoneInput } from "@/utils/phone";

/** The first nine digits of a number with its country code are a valid number too. */
const DEBOUNCE_MS = 500;
const MIN_DIGIT_COUNT = 4;

type PhoneLookup =
  | { status: "incomplete" | "loading" }
  | { status: "notFound"; phone: string }
  | { status: "found"; worker: SavedWorker }
  | { status: "failed"; error: unknown; retryLookup(): void };

/** Whether a search text is a phone number, or the start of one. */
export function isPhoneQuery(query: string): boolean {
  return !/\p{L}/u.test(query) && query.replace(/\D/g, "").length >= MIN_DIGIT_COUNT;
}

export function usePhoneLookup(query: string): PhoneLookup {
  const phone = parsePhoneInput(query);
  const centre = useSearchCentre();
  const [lookUpWorker, { data, error, isLoading, originalArgs }] = useLookUpWorkerMutation();

  function sendLookup(): void {
    if (phone) void lookUpWorker({ workerLookup: { phone }, ...centre });
  }

  const sendDebouncedLookup = useEffectEvent(sendLookup);
  useEffect(() => {
    const timer = setTimeout(sendDebouncedLookup, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [phone]);

  if (!phone) return { status: "incomplete" };
  if (isLoading || originalArgs?.workerLookup.phone !== phone) return { status: "loading" };
  if (data) return { status: "found", worker: data };
  if (hasFailureCode(error, "not_found")) return { status: "notFound", phone };
  return { status: "failed", error, retryLookup: sendLookup };
}

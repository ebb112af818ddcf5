import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect, useState } from "react";
import { useGeocodeAddressQuery, type GeocodeResult, type Place } from "@/api/generated/endpoints";
import { useSearchCentre } from "./useSearchCentre";

const DEBOUNCE_MS = 300;
const MIN_QUERY_LENGTH = 2;

export interface AddressSearch {
  status: "idle" | "loading" | "unavailable" | "loaded";
  addresses: GeocodeResult[];
}

type Outcome = GeocodeResult[] | "idle" | "unavailable";

function isSamePlace(address: GeocodeResult, place: Place): boolean {
  return (
    address.kind === place.kind &&
    [place.name_uz, place.name_ru, place.name_en].includes(address.name)
  );
}

/** Geocodes `text`, without `listedPlaces`. The previous outcome stays until the next one arrives. */
export function useAddressSearch(text: string, listedPlaces: Place[] = []): AddressSearch {
  const centre = useSearchCentre();
  const query = text.trim().length >= MIN_QUERY_LENGTH ? text.trim() : "";
  const [debouncedQuery, setDebouncedQuery] = useState("");
  const [outcome, setOutcome] = useState<Outcome>("idle");

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const { currentData, isError, isFetching } = useGeocodeAddressQuery(
    debouncedQuery ? { query: debouncedQuery, ...centre } : skipToken,
  );

  function getLatestOutcome(): Outcome {
    if (!query) return "idle";
    if (query !== debouncedQuery || isFetching) return outcome;
    return currentData?.items ?? (isError ? "unavailable" : outcome);
  }

  const latestOutcome = getLatestOutcome();
  if (latestOutcome !== outcome) setOutcome(latestOutcome);

  if (outcome === "idle") return { status: query ? "loading" : "idle", addresses: [] };
  if (outcome === "unavailable") return { status: "unavailable", addresses: [] };
  return {
    status: "loaded",
    addresses: outcome.filter(
      (address) => !listedPlaces.some((place) => isSamePlace(address, place)),
    ),
  };
}

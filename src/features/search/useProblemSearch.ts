import { useMemo, useState } from "react";
import type { Trade } from "@/api/generated/endpoints";
import { detectEmergency, type Emergency } from "./detectEmergency";
import { matchTrades } from "./matchTrades";

/** A shorter query may be unfinished, so it is not reported as unmatched. */
const MIN_UNMATCHED_QUERY_LENGTH = 4;

interface ProblemSearch {
  query: string;
  setQuery(query: string): void;
  trades: Trade[];
  emergency: Emergency | null;
  isUnmatched: boolean;
}

export function useProblemSearch(): ProblemSearch {
  const [query, setQuery] = useState("");

  return useMemo(() => {
    const emergency = detectEmergency(query);
    // A suggested trade would compete with the emergency number.
    const trades = emergency === "fire" || emergency === "gas" ? [] : matchTrades(query);
    const isUnmatched =
      trades.length === 0 && !emergency && query.trim().length >= MIN_UNMATCHED_QUERY_LENGTH;
    return { query, setQuery, trades, emergency, isUnmatched };
  }, [query]);
}

import { MAX_COST_GAP } from "./costs.ts";
import type { Location } from "./nameTable.ts";

/** How many of the best matches are examined for distinct results. */
const MAX_MATCH_COUNT = 200;

interface Rank {
  cost: number;
  distanceMetres: number;
}

interface Match extends Rank {
  location: Location;
}

function compareRanks(first: Rank, second: Rank): number {
  return first.cost - second.cost || first.distanceMetres - second.distanceMetres;
}

/** Keeps the cheapest locations, and of equally cheap ones the nearest. */
export class BestMatches {
  /** No match that costs more can be among the best. */
  maxCost = Infinity;
  private matchesByLocation = new Map<Location, Match>();
  /** The worst match that was kept, once there were too many. */
  private lastMatch: Match | undefined;

  canRank(rank: Rank): boolean {
    if (rank.cost === Infinity || rank.cost > this.maxCost) return false;
    return !this.lastMatch || compareRanks(rank, this.lastMatch) < 0;
  }

  addMatch(match: Match): void {
    if (!this.canRank(match)) return;
    if (match.cost >= (this.matchesByLocation.get(match.location)?.cost ?? Infinity)) return;
    this.matchesByLocation.set(match.location, match);
    this.maxCost = Math.min(this.maxCost, match.cost + MAX_COST_GAP);
    if (this.matchesByLocation.size === 2 * MAX_MATCH_COUNT) this.dropWorstMatches();
  }

  /** Best first. */
  listMatches(): Match[] {
    return [...this.matchesByLocation.values()]
      .filter((match) => match.cost <= this.maxCost)
      .sort(compareRanks)
      .slice(0, MAX_MATCH_COUNT);
  }

  private dropWorstMatches(): void {
    const matches = this.listMatches();
    this.matchesByLocation = new Map(matches.map((match) => [match.location, match]));
    this.lastMatch = matches[MAX_MATCH_COUNT - 1] ?? this.lastMatch;
    this.maxCost = Math.min(this.maxCost, this.lastMatch?.cost ?? Infinity);
  }
}

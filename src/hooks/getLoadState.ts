export interface LoadState {
  /** Undefined while a request is in flight, so that a retry shows as loading. */
  error: unknown;
  reloadData(): void;
}

export function getLoadState(query: {
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}): LoadState {
  return {
    error: query.isFetching ? undefined : query.error,
    reloadData: () => void query.refetch(),
  };
}

import type { ReactElement } from "react";
import type { LoadState } from "@/hooks/getLoadState";
import { ErrorState } from "./ErrorState";

interface LoadPlaceholderProps {
  state: LoadState;
  isCompact?: boolean;
  /** The skeleton. */
  children: ReactElement;
}

/** The placeholder for data that has not loaded: a skeleton, or the failure with a retry. */
export function LoadPlaceholder({
  state: { error, reloadData },
  isCompact,
  children,
}: LoadPlaceholderProps): ReactElement {
  return error ? <ErrorState error={error} onRetry={reloadData} isCompact={isCompact} /> : children;
}

import type { z } from "zod";

const MAX_ISSUE_COUNT = 5;

/** One line of "path: message" pairs. `rootName` stands for the path of the whole value. */
export function formatIssues(error: z.ZodError, rootName: string): string {
  return error.issues
    .slice(0, MAX_ISSUE_COUNT)
    .map((issue) => `${issue.path.join(".") || rootName}: ${issue.message}`)
    .join("; ");
}

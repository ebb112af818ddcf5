import { selectRows, type Database } from "../../database/queries.ts";
import { ownDecisionSchema, type OwnDecision } from "./standingSchemas.ts";

const MAX_LISTED_DECISIONS = 100;

/** A decision that removed several of the user's reviews has a row for each. */
export function selectOwnDecisions(database: Database, userId: string): Promise<OwnDecision[]> {
  return selectRows(
    database,
    ownDecisionSchema,
    `SELECT CAST(subjects.id AS CHAR) AS id, action, reason, decisions.comment, decisions.created_at,
       NULLIF(IF(action = 'remove_reply', replies.text, reviews.comment), '') AS review_text
     FROM decision_subjects AS subjects
     STRAIGHT_JOIN moderation_decisions AS decisions ON decisions.id = subjects.decision_id
     LEFT JOIN reviews ON reviews.id = subjects.review_id
     LEFT JOIN review_replies AS replies ON replies.review_id = subjects.review_id
     WHERE subjects.user_id = :userId AND undone_at IS NULL
     ORDER BY sequence_number DESC, subjects.id LIMIT ${MAX_LISTED_DECISIONS}`,
    { userId },
  );
}

import type { Database } from "../../database/queries.ts";
import { lockAccountWithUsers } from "../account/lockRepository.ts";
import { lockShop } from "../shops/recordRepository.ts";
import { getConcernedUserIds } from "./permissions.ts";
import { selectPreview } from "./previewRepository.ts";
import type { Preview, PreviewTarget } from "./previewSchemas.ts";

/**
 * Serializes the reports and decisions on `target`, and returns its preview under that lock.
 * `listOtherUserIds` names further users whose rows the caller will change.
 */
export async function lockTarget(
  transaction: Database,
  callerId: string,
  target: PreviewTarget,
  listOtherUserIds?: (preview: Preview) => Promise<string[]>,
): Promise<Preview | null> {
  const preview = await selectPreview(transaction, target);
  const otherUserIds = (preview && (await listOtherUserIds?.(preview))) ?? [];
  await lockAccountWithUsers(transaction, callerId, [
    ...getConcernedUserIds(preview),
    ...otherUserIds,
  ]);
  if (target.target_type === "shop") await lockShop(transaction, target.target_id);
  return selectPreview(transaction, target);
}

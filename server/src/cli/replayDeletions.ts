import { createPhotoStorage } from "../adapters/createPhotoStorage.ts";
import { readConfiguration } from "../configuration.ts";
import { replayDeletions } from "../features/deletion/logService.ts";
import { runCommand } from "./runCommand.ts";

await runCommand(async ({ pool }) => {
  const { photos, settings } = readConfiguration(process.env);
  const accountCount = await replayDeletions(
    { pool, photoStorage: createPhotoStorage(photos) },
    { secret: settings.secret, now: new Date() },
  );
  return `Erased ${accountCount} accounts that were deleted after the backup.`;
});

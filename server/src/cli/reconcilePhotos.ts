import { createPhotoStorage } from "../adapters/createPhotoStorage.ts";
import { readConfiguration } from "../configuration.ts";
import { reconcilePhotos } from "../features/photos/reconcileService.ts";
import { CommandError, runCommand } from "./runCommand.ts";

await runCommand(async ({ pool }) => {
  const result = await reconcilePhotos(
    pool,
    createPhotoStorage(readConfiguration(process.env).photos),
  );
  if (!result) {
    throw new CommandError(
      "No stored file belongs to a photo of this database, so none was deleted. Check DATABASE_URL.",
    );
  }

  const summary = `Deleted ${result.orphanFileCount} files that belong to no photo.`;
  if (result.missingPhotoIds.length === 0) return summary;
  throw new CommandError(
    [summary, "These photos are in use but lack a file:", ...result.missingPhotoIds].join("\n"),
  );
});

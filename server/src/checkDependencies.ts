import { ConfigurationError } from "./configuration.ts";
import type { Context } from "./context.ts";
import { describeDatabaseFailure } from "./database/describeDatabaseFailure.ts";
import { getErrorCode } from "./database/errors.ts";
import { hasPendingMigrations } from "./database/migrate.ts";

export const CHECK_FILE_NAME = "write.check";

// The disk's and S3's codes for a store that no retry will make usable.
const MISCONFIGURATION_CODES = new Set([
  ...["EACCES", "ENOENT", "ENOTDIR", "ENOTFOUND", "EPERM", "EROFS"],
  ...["AccessDenied", "AuthorizationHeaderMalformed", "InvalidAccessKeyId", "NoSuchBucket"],
  ...["PermanentRedirect", "SignatureDoesNotMatch"],
]);

export async function checkDatabase({ pool, settings: { databaseUrl } }: Context): Promise<void> {
  const isOutdated = await hasPendingMigrations(pool, databaseUrl).catch((error: unknown) => {
    const description = describeDatabaseFailure(databaseUrl, error);
    throw description ? new ConfigurationError(description) : error;
  });
  if (isOutdated) {
    throw new ConfigurationError("The database has pending migrations. Run `npm run migrate`.");
  }
}

/** Throws for a misconfigured store. One that is full or down fails only the photo requests. */
export async function checkPhotoStorage(
  { photoStorage, logger }: Context,
  variableName: string,
): Promise<void> {
  try {
    await photoStorage.writeFile(CHECK_FILE_NAME, Buffer.from("write check"));
    await photoStorage.deleteFile(CHECK_FILE_NAME);
  } catch (error) {
    // fetch reports a network failure as the cause of a TypeError.
    const code = getErrorCode(error instanceof TypeError ? error.cause : error);
    if (code && MISCONFIGURATION_CODES.has(code)) {
      throw new ConfigurationError(`Cannot write to ${variableName} (${code}).`);
    }
    logger.error({ err: error }, `cannot write to ${variableName}; uploads will fail`);
  }
}

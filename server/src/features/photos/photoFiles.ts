const FILE_NAME_PATTERN = /^([0-9a-f]{32})(\.jpg|-thumbnail\.webp)$/;
const URL_PREFIX = "/photos/";

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

export function getThumbnailFileName(photoId: string): string {
  return `${photoId}-thumbnail.webp`;
}

/** Relative to the API's address. */
export function getPhotoUrl(photoId: string): string {
  return URL_PREFIX + getPhotoFileName(photoId);
}

export function getThumbnailUrl(photoId: string): string {
  return URL_PREFIX + getThumbnailFileName(photoId);
}

export function getPhotoIdFromFileName(fileName: string): string | null {
  return FILE_NAME_PATTERN.exec(fileName)?.[1] ?? null;
}

export function getPhotoIdFromUrl(photoUrl: string): string | null {
  return photoUrl.startsWith(URL_PREFIX)
    ? getPhotoIdFromFileName(photoUrl.slice(URL_PREFIX.length))
    : null;
}

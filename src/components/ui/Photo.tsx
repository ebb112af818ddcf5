import { millisecondsInDay } from "date-fns/constants";
import { Image, type ImageStyle } from "expo-image";
import type { ReactElement } from "react";
import type { PhotoSize } from "@/api/generated/endpoints";
import { useDevice } from "@/device/DeviceContext";
import { useColors } from "@/theme/useColors";

interface PhotoProps {
  /** A path on the API, or the URI of a local file. */
  url: string;
  style: ImageStyle;
  /** A small crop that the server makes. Only the viewer and local files go without one. */
  size?: PhotoSize;
  /** Omitted for a decorative photo. */
  label?: string;
  fit?: "cover" | "contain";
  onLoad?(): void;
  onError?(): void;
}

// expo-image ignores Cache-Control. A key that changes daily expires the cached copy of a removed photo.
function getCacheKey(url: string): string {
  return `${url}:${Math.floor(Date.now() / millisecondsInDay)}`;
}

export function Photo({
  url,
  style,
  size,
  label,
  fit = "cover",
  onLoad,
  onError,
}: PhotoProps): ReactElement {
  const { apiUrl } = useDevice();
  const colors = useColors();
  const toSource = (path: string) =>
    path.startsWith("/") ? { uri: apiUrl + path, cacheKey: getCacheKey(path) } : { uri: path };

  return (
    <Image
      source={toSource(size && url.startsWith("/") ? `${url}?size=${size}` : url)}
      onLoad={onLoad}
      onError={onError}
      contentFit={fit}
      recyclingKey={url}
      accessible={label !== undefined}
      accessibilityLabel={label ?? ""}
      style={[fit === "cover" && { backgroundColor: colors.input }, style]}
    />
  );
}

import { millisecondsInDay } from "date-fns/constants";
import { Image, type ImageStyle } from "expo-image";
import type { ReactElement } from "react";
import { useDevice } from "@/device/DeviceContext";
import { useColors } from "@/theme/useColors";

interface PhotoProps {
  /** A path on the API, or the URI of a local file. */
  url: string;
  style: ImageStyle;
  /** Shown until `url` has loaded. */
  thumbnailUrl?: string | null;
  /** Omitted for a decorative photo. */
  label?: string;
  fit?: "cover" | "contain";
}

// expo-image ignores Cache-Control. A key that changes daily expires the cached copy of a removed photo.
function getCacheKey(url: string): string {
  return `${url}:${Math.floor(Date.now() / millisecondsInDay)}`;
}

export function Photo({
  url,
  style,
  thumbnailUrl,
  label,
  fit = "cover",
}: PhotoProps): ReactElement {
  const { apiUrl } = useDevice();
  const colors = useColors();
  const toSource = (path: string) =>
    path.startsWith("/") ? { uri: apiUrl + path, cacheKey: getCacheKey(path) } : { uri: path };

  return (
    <Image
      source={toSource(url)}
      placeholder={thumbnailUrl ? toSource(thumbnailUrl) : undefined}
      placeholderContentFit={fit}
      contentFit={fit}
      recyclingKey={url}
      accessible={label !== undefined}
      accessibilityLabel={label ?? ""}
      style={[fit === "cover" && { backgroundColor: colors.input }, style]}
    />
  );
}

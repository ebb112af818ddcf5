import type { ReactElement } from "react";
import { FIELD_RADIUS } from "@/theme/metrics";
import { Photo } from "./Photo";
import { Touchable } from "./Touchable";

/** A larger square needs more pixels than the photo size "tile" has. */
const MAX_SMALL_SIDE = 128;

interface PhotoTileProps {
  url: string;
  label: string;
  /** The side of the square, in points. */
  side: number;
  onPress(): void;
}

/** A small square crop that opens the full photo. */
export function PhotoTile({ url, label, side, onPress }: PhotoTileProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Photo
        url={url}
        size={side > MAX_SMALL_SIDE ? "cover" : "tile"}
        style={{ width: side, height: side, borderRadius: FIELD_RADIUS }}
      />
    </Touchable>
  );
}

import type { PlaceRow } from "../places/repository.ts";
import { RowError } from "./errors.ts";
import { createContainmentTest } from "./geometry.ts";
import { parseOsmElements, type OsmElement } from "./osmElements.ts";
import { cleanCells, type Cells, type SourceRow } from "./sourceRows.ts";

function readTags({ tags }: OsmElement): Cells {
  return cleanCells(
    Object.entries(tags).map(([key, value]) => [
      key,
      typeof value === "string" || typeof value === "number" ? String(value) : undefined,
    ]),
  );
}

/**
 * Converts each element to the cells of a CSV row. `convertTags` may throw a RowError.
 * A boundary that is the `osm_id` of one of `places` gives its district to the rows inside it.
 */
export function readOsmRows(
  text: string,
  convertTags: (tags: Cells) => Cells,
  places: PlaceRow[],
): SourceRow[] {
  const elements = parseOsmElements(text);
  const districts = elements.flatMap(({ osmId, boundary }) => {
    const place = boundary && places.find(({ osm_id }) => osm_id === osmId);
    if (!place || place.kind === "city") return [];
    return [{ id: place.id, containsPoint: createContainmentTest(boundary) }];
  });

  return elements
    .filter(({ boundary, tags }) => !boundary || tags.place)
    .map((element) => ({
      label: element.label,
      readCells() {
        const { osmId, point } = element;
        const tags = readTags(element);
        const tagCells = convertTags(tags);
        if (!point)
          throw new RowError("the geometry is missing, or its coordinates are not numbers");
        const cells = {
          ...tagCells,
          id: osmId && `osm:${osmId}`,
          osm_id: osmId,
          name: tags.name ?? tags["name:uz"] ?? tags["name:ru"] ?? tags["name:en"] ?? tags.brand,
          lat: point.lat.toString(),
          lng: point.lng.toString(),
          district_id: districts.find(({ containsPoint }) => containsPoint(point))?.id,
        };
        return cleanCells(Object.entries(cells));
      },
    }));
}

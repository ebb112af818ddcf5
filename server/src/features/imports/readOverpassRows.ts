import { z } from "zod";
import { ImportError } from "./errors.ts";
import { cleanCells, parseJsonFile, type Cells, type SourceRow } from "./sourceRows.ts";

const positionSchema = z.object({ lat: z.number(), lon: z.number() });

const overpassExportSchema = z.object({
  remark: z.string().optional(),
  elements: z.array(
    positionSchema.partial().extend({
      type: z.string(),
      id: z.number(),
      center: positionSchema.optional(),
      tags: z.record(z.string(), z.string()).default({}),
    }),
  ),
});

/** Converts each element to the cells of a CSV row. `convertTags` may throw a RowError. */
export function readOverpassRows(text: string, convertTags: (tags: Cells) => Cells): SourceRow[] {
  const { remark, elements } = parseJsonFile(text, overpassExportSchema);
  if (remark?.includes("error")) {
    throw new ImportError(`The Overpass export is incomplete: ${remark}`);
  }

  return elements.map((element) => {
    const osmId = `${element.type}/${element.id}`;
    const { lat, lon } = element.center ?? element;
    return {
      label: osmId,
      readCells() {
        const tags = cleanCells(Object.entries(element.tags));
        const cells = {
          id: `osm:${osmId}`,
          osm_id: osmId,
          name: tags.name ?? tags["name:uz"] ?? tags["name:ru"] ?? tags["name:en"] ?? tags.brand,
          lat: lat?.toString(),
          lng: lon?.toString(),
          ...convertTags(tags),
        };
        return cleanCells(Object.entries(cells));
      },
    };
  });
}

import { z } from "zod";
import type { Coordinates } from "../../domain/distance.ts";
import { ImportError } from "./errors.ts";
import { findLabelPoint, geometrySchema, type Geometry } from "./geometry.ts";
import { checkRowCount } from "./limits.ts";
import { parseJsonFile, validateFileContent } from "./sourceRows.ts";

/** An OpenStreetMap object, from either format. */
export interface OsmElement {
  /** Such as "way/123". A GeoJSON feature may have none. */
  osmId: string | undefined;
  label: string;
  tags: Record<string, unknown>;
  point: Coordinates | undefined;
  /** Only for an administrative boundary. */
  boundary?: Geometry;
}

const fileSchema = z
  .object({
    remark: z.string().optional(),
    elements: z.array(z.unknown()).optional(),
    features: z.array(z.unknown()).optional(),
  })
  .refine(
    (file) => file.elements ?? file.features,
    'must be a GeoJSON FeatureCollection, or an Overpass export with "elements"',
  );

const positionSchema = z.object({ lat: z.number(), lon: z.number() });
const overpassElementSchema = positionSchema.partial().extend({
  type: z.string(),
  id: z.number(),
  center: positionSchema.optional(),
  tags: z.record(z.string(), z.unknown()).default({}),
});

const featureSchema = z.object({
  id: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: geometrySchema.nullable().catch(null),
});

const OSM_ID = /^(node|way|relation)\/\d+$/;
const OSM_TYPES_BY_LETTER: Partial<Record<string, string>> = { n: "node", w: "way", r: "relation" };

function convertOverpassElement(json: unknown, index: number): OsmElement {
  const element = validateFileContent(json, overpassElementSchema, `element ${index + 1}`);
  const { lat, lon } = element.center ?? element;
  const osmId = `${element.type}/${element.id}`;
  const point = lat === undefined || lon === undefined ? undefined : { lat, lng: lon };
  return { osmId, label: osmId, tags: element.tags, point };
}

/** `osmium export --add-unique-id=type_id` numbers an area twice its way's id, plus one for a relation. */
function convertOsmiumId(id: string): string | undefined {
  const [, letter = "", digits] = /^([nwra])(\d+)$/.exec(id) ?? [];
  if (!digits) return undefined;
  if (letter !== "a") return `${OSM_TYPES_BY_LETTER[letter]}/${digits}`;
  return `${Number(digits) % 2 ? "relation" : "way"}/${Math.floor(Number(digits) / 2)}`;
}

function convertFeature(json: unknown, index: number): OsmElement {
  const label = `feature ${index + 1}`;
  const { id, properties, geometry } = validateFileContent(json, featureSchema, label);
  const tags = properties ?? {};
  // overpass-turbo writes the first two, and `osmium export --attributes=type,id` the third.
  const ids = [id, tags["@id"], `${String(tags["@type"])}/${String(tags["@id"])}`].map(String);
  const osmId = ids.find((text) => OSM_ID.test(text)) ?? convertOsmiumId(String(id));
  const isBoundary = tags.boundary === "administrative" && geometry?.type.endsWith("Polygon");
  return {
    osmId,
    label: osmId ?? label,
    tags,
    point: geometry ? findLabelPoint(geometry) : undefined,
    boundary: geometry && isBoundary ? geometry : undefined,
  };
}

/** Reads an Overpass JSON export, or GeoJSON whose properties are OpenStreetMap tags. */
export function parseOsmElements(text: string): OsmElement[] {
  const { remark, elements, features = [] } = parseJsonFile(text, fileSchema);
  if (remark?.includes("error")) {
    throw new ImportError(`The Overpass export is incomplete: ${remark}`);
  }
  checkRowCount((elements ?? features).length);
  if (elements) return elements.map(convertOverpassElement);
  // osmium writes a closed way as a line and then as a polygon.
  return [...new Map(features.map(convertFeature).map((item) => [item.label, item])).values()];
}

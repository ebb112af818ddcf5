import mysql from "mysql2/promise";
import { describe, expect, it } from "vitest";
import { setUpTestDatabase } from "../../test/testDatabase.ts";
import { computeDistanceKm, DISTANCE_TENTHS_SQL } from "./distance.ts";

const databaseUrl = setUpTestDatabase();

// Published in the tests of mapado/haversine (MIT, Copyright (c) 2015 Mapado).
const LYON = { lat: 45.7597, lng: 4.8422 };
describe.each([
  { to: { lat: 48.8567, lng: 2.3508 }, expectedKm: 392.2 },
  { to: { lat: 40.7033962, lng: -74.2351462 }, expectedKm: 6163.4 },
])("a distance of $expectedKm km", ({ to, expectedKm }) => {
  it("is computed in TypeScript", () => {
    expect(computeDistanceKm(LYON, to)).toBe(expectedKm);
  });

  it("is computed in SQL", async () => {
    const connection = await mysql.createConnection({ uri: databaseUrl, namedPlaceholders: true });
    const [rows] = await connection.query(
      `SELECT ${DISTANCE_TENTHS_SQL} AS tenths FROM (SELECT :toLat AS lat, :toLng AS lng) AS point`,
      { ...LYON, toLat: to.lat, toLng: to.lng },
    );
    await connection.end();
    expect(rows).toEqual([{ tenths: Math.round(expectedKm * 10) }]);
  });
});

import { join } from 'node:path';
import type { Geometry } from 'geojson';
import { read } from 'shapefile';
import { type Area, type Line, mapPoints, type Pair } from './plane';

export interface SourceRecord {
  field: (name: string) => string;
  area: Area;
  lines: Line[];
}

/** Counts every longitude westward, so the Aleutians stay in one piece across 180°. */
const westward = ([lon, lat]: Pair): Pair => [lon > 0 ? lon - 360 : lon, lat];

function areaOf(geometry: Geometry | null): Area {
  if (geometry?.type === 'Polygon') return [geometry.coordinates] as Area;
  return geometry?.type === 'MultiPolygon' ? (geometry.coordinates as Area) : [];
}

function linesOf(geometry: Geometry | null): Line[] {
  if (geometry?.type === 'LineString') return [geometry.coordinates] as Line[];
  return geometry?.type === 'MultiLineString' ? (geometry.coordinates as Line[]) : [];
}

async function readLayer(folder: string, layer: string): Promise<SourceRecord[]> {
  const file = join(folder, layer);
  const { features } = await read(`${file}.shp`, `${file}.dbf`, { encoding: 'utf-8' });
  return features.map(({ properties, geometry }) => ({
    // DBF strings are padded with NULs.
    field: (name) =>
      String(properties?.[name] ?? '')
        .replaceAll('\0', '')
        .trim(),
    area: mapPoints(areaOf(geometry), westward),
    lines: linesOf(geometry),
  }));
}

export async function readNaturalEarth(folder: string) {
  return {
    states: await readLayer(folder, 'cultural/ne_10m_admin_1_states_provinces_lakes'),
    countries: await readLayer(folder, 'cultural/ne_10m_admin_0_countries_lakes'),
    rivers: await readLayer(folder, 'physical/ne_10m_rivers_lake_centerlines'),
    lakes: await readLayer(folder, 'physical/ne_10m_lakes'),
    bays: await readLayer(folder, 'physical/ne_10m_geography_marine_polys'),
    landforms: await readLayer(folder, 'physical/ne_10m_geography_regions_polys'),
  };
}

export type NaturalEarth = Awaited<ReturnType<typeof readNaturalEarth>>;

import records from '@/assets/map/catalog.json';
import type { Feature, FeatureKind } from '@/types/geography';

export const FEATURES = records as readonly Feature[];

const byId = new Map(FEATURES.map((feature) => [feature.id, feature]));

export function isFeatureId(id: string): boolean {
  return byId.has(id);
}

export function featureById(id: string): Feature {
  const feature = byId.get(id);
  if (!feature) throw new Error(`The map has no feature "${id}".`);
  return feature;
}

export function featuresOfKind(kind: FeatureKind): Feature[] {
  return FEATURES.filter((feature) => feature.kind === kind);
}

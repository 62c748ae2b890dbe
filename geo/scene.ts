import type { Scope } from '@/types/activity';
import type { Feature } from '@/types/geography';
import type { Scene } from '@/types/map';

export function groundFor(features: readonly Feature[]): Scene['ground'] {
  return features.some(({ kind }) => kind === 'peak' || kind === 'range') ? 'terrain' : 'states';
}

/** The islands are always shown on their own, whichever region holds them. */
export function sceneFor({ topic, region }: Scope, features: readonly Feature[]): Scene {
  return { ground: groundFor(features), region: topic === 'islands' ? 'hawaii' : region, features };
}

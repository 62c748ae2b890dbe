import { create } from 'zustand';
import { openAtlas, type Atlas } from '@/geo/atlas';

function readAtlas(): Atlas | null {
  try {
    return openAtlas(require('@/assets/map/geometry.json'));
  } catch {
    return null;
  }
}

/** `atlas` is null when the geometry is damaged; everything but the map still works then. */
export const useAtlasStore = create(() => ({ atlas: readAtlas() }));

export function reloadAtlas(): void {
  useAtlasStore.setState({ atlas: readAtlas() });
}

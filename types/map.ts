import type { Feature, RegionId } from './geography';

/** What the map draws. */
export interface Scene {
  /** `slots` leaves every state blank but those among `features`. */
  ground: 'states' | 'terrain' | 'slots';
  /** Everything outside it is dimmed. */
  region: RegionId;
  features: readonly Feature[];
}

export type MarkTone = 'correct' | 'wrong' | 'hinted' | 'shown' | 'accent';

/** A feature lit up with a color and a symbol. */
export interface Mark {
  feature: Feature;
  tone: MarkTone;
}

/** Where the camera should be. */
export type Framing =
  | { type: 'region' }
  | { type: 'feature'; feature: Feature }
  /** Stays put, unless the feature would be out of view. */
  | { type: 'keep'; feature: Feature | null };

export const KEY_PREFIX = 'usgeo:';
const FORMAT_VERSION = 1;

export type Unreadable = 'damaged' | 'newer';

/** A stored value: where it is kept, and how it turns into JSON data and back. */
export interface Slot<Value> {
  key: string;
  /** Throws on data that is not of this slot's format. */
  decode: (data: unknown) => Value;
  encode?: (value: Value) => unknown;
}

export function seal<Value>({ key, encode }: Slot<Value>, value: Value) {
  const data = encode ? encode(value) : value;
  return { key, text: JSON.stringify({ version: FORMAT_VERSION, data }) };
}

export function unseal<Value>(
  slot: Slot<Value>,
  text: string,
): { value: Value } | { problem: Unreadable } {
  try {
    const { version, data } = JSON.parse(text) as { version: number; data: unknown };
    if (version === FORMAT_VERSION) return { value: slot.decode(data) };
    return { problem: version > FORMAT_VERSION ? 'newer' : 'damaged' };
  } catch {
    return { problem: 'damaged' };
  }
}

/** Short, since every stored record carries one; unique on one device, which is all they need. */
export function newId(): string {
  return Date.now().toString(36) + Math.random().toString(36).slice(2, 8);
}

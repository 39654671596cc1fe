export function formatItemLabel({ name, strength }: { name: string; strength: string }): string {
  return strength ? `${name} ${strength}` : name;
}

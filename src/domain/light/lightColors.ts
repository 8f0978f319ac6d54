export const LIGHT_COLORS = [
  {name: 'Amber', colorHex: '#FF9F43'},
  {name: 'Red', colorHex: '#FF5A3C'},
  {name: 'Rose', colorHex: '#FF8FA3'},
  {name: 'Cream', colorHex: '#FFD98A'},
  {name: 'Mint', colorHex: '#8FD6A8'},
  {name: 'Lilac', colorHex: '#B7A2FF'},
] as const;

/** Returns undefined for a custom color. */
export function findLightColor(colorHex: string) {
  return LIGHT_COLORS.find(color => color.colorHex === colorHex);
}

/** Cycles through the presets. A custom color is followed by the first preset. */
export function getNextColorHex(colorHex: string): string {
  const index = LIGHT_COLORS.findIndex(color => color.colorHex === colorHex);
  return LIGHT_COLORS[(index + 1) % LIGHT_COLORS.length]!.colorHex;
}

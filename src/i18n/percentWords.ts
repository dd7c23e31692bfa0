/** "24%". One movement in 300 is "<1%", since "0%" would say that there was none. */
export function percentWords(part: number, whole: number): string {
  if (whole === 0) return '–';
  const exact = (100 * part) / whole;
  if (exact > 0 && exact < 0.5) return '<1%';
  if (exact >= 99.5 && exact < 100) return '>99%';
  return `${Math.round(exact)}%`;
}

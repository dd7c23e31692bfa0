/**
 * Reads a word list. Commas and new lines separate its entries, and `orange juice = oj` gives a
 * stored name and then the other ways to write it.
 */
export function entriesOf(list: string): string[][] {
  return list
    .replaceAll('\n', ',')
    .split(',')
    .map((entry) => entry.trim().split(' = '))
    .filter(([name]) => name !== '');
}

export function wordSetOf(list: string): Set<string> {
  return new Set(entriesOf(list).flat());
}

/**
 * Reads a word list. Commas and new lines separate its entries, and `orange juice = oj` gives a
 * stored name and then the other ways to write it.
 */
export function entriesOf(list: string): string[][] {
  return list
    .split('\n')
    .flatMap((line) => line.split(','))
    .map((entry) => entry.trim())
    .filter((entry) => entry !== '')
    .map((entry) => entry.split(' = '));
}

export function wordSetOf(list: string): Set<string> {
  return new Set(entriesOf(list).flat());
}

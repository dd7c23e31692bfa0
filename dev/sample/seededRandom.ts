import seedrandom from 'seedrandom';

export interface Random {
  between: (low: number, high: number) => number;
  /** Both ends can come up. */
  whole: (low: number, high: number) => number;
  chance: (probability: number) => boolean;
  /** Earlier items come up more often, as favourites do. */
  favour: <T>(items: readonly T[]) => T;
  weighted: <T>(items: readonly T[], weightOf: (item: T) => number) => T;
  shuffled: <T>(items: readonly T[]) => T[];
}

export function seededRandom(seed: number): Random {
  const next = seedrandom.alea(String(seed));

  return {
    between: (low, high) => low + next() * (high - low),
    whole: (low, high) => low + Math.floor(next() * (high - low + 1)),
    chance: (probability) => next() < probability,
    favour: (items) => items[Math.floor(next() ** 1.6 * items.length)],
    weighted: (items, weightOf) => {
      let remaining = next() * items.reduce((sum, item) => sum + weightOf(item), 0);
      for (const item of items) {
        remaining -= weightOf(item);
        if (remaining < 0) return item;
      }
      return items[items.length - 1];
    },
    shuffled: (items) =>
      items
        .map((item) => ({ item, place: next() }))
        .sort((a, b) => a.place - b.place)
        .map(({ item }) => item),
  };
}

import seedrandom from 'seedrandom';

export interface Random {
  between: (low: number, high: number) => number;
  chance: (probability: number) => boolean;
  /** Earlier items come up more often, as favourites do. */
  favour: <T>(items: readonly T[]) => T;
}

export function seededRandom(seed: number): Random {
  const next = seedrandom.alea(String(seed));
  return {
    between: (low, high) => low + next() * (high - low),
    chance: (probability) => next() < probability,
    favour: (items) => items[Math.floor(next() ** 1.6 * items.length)],
  };
}

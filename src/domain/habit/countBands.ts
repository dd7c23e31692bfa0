import { bandOf, type Band, type BristolType } from '../bristol';

export function countBands(types: Iterable<BristolType>): Record<Band, number> {
  const counts = { hard: 0, normal: 0, loose: 0 };
  for (const type of types) counts[bandOf(type)] += 1;
  return counts;
}

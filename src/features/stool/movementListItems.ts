import { groupedBy } from '@/domain/collections';
import type { Movement } from '@/domain/movement';
import type { Day } from '@/domain/time';

export type MovementListItem =
  | { kind: 'day'; key: string; day: Day; count: number }
  | { kind: 'movement'; key: string; movement: Movement; isFirst: boolean; isLast: boolean };

/** Days and their movements as the one flat run that a virtualised list takes. */
export function movementListItems(movements: readonly Movement[]): MovementListItem[] {
  return [...groupedBy(movements, (movement) => movement.day)].flatMap(([day, ofDay]) => [
    { kind: 'day', key: day, day, count: ofDay.length },
    ...ofDay.map((movement, index): MovementListItem => ({
      kind: 'movement',
      key: movement.id,
      movement,
      isFirst: index === 0,
      isLast: index === ofDay.length - 1,
    })),
  ]);
}

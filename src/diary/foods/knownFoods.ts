import { groupedBy } from '@/domain/collections';
import type { Food } from '@/domain/food';
import type { Diary } from '../Diary';
import { oncePerRevision } from '../oncePerRevision';
import { foodAliases, foods } from '../schema';

export interface FoodWithAliases extends Food {
  aliases: string[];
}

/**
 * The user's own foods, which the parser matches before it makes a new one. The parser indexes each
 * array once, so a write that changed no food leaves the same array.
 */
export const readKnownFoods = oncePerRevision<FoodWithAliases[]>((diary, earlier) => {
  const latest = readFoodsWithAliases(diary);
  return earlier && JSON.stringify(earlier) === JSON.stringify(latest) ? earlier : latest;
});

function readFoodsWithAliases({ db }: Diary): FoodWithAliases[] {
  const aliases = groupedBy(db.select().from(foodAliases).all(), (alias) => alias.foodId);
  return db
    .select()
    .from(foods)
    .all()
    .map(({ key, ...food }) => ({
      ...food,
      aliases: aliases.get(food.id)?.map((alias) => alias.name) ?? [],
    }));
}

import { groupedBy } from '@/domain/collections';
import type { Food } from '@/domain/food';
import { oncePerRevision } from '../oncePerRevision';
import { foodAliases, foods } from '../schema';

export interface FoodWithAliases extends Food {
  aliases: string[];
}

/** The user's own foods, which the parser matches before it makes a new one. */
export const readKnownFoods = oncePerRevision(({ db }): FoodWithAliases[] => {
  const aliases = groupedBy(db.select().from(foodAliases).all(), (alias) => alias.foodId);
  return db
    .select()
    .from(foods)
    .all()
    .map(({ key, ...food }) => ({
      ...food,
      aliases: aliases.get(food.id)?.map((alias) => alias.name) ?? [],
    }));
});

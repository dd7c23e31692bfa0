import { isOfferable, rankFoods, type EatenFood, type Eating, type RankedFood } from './ranking';

const MOST_CHIPS = 12;

/** The chips at the top of the Meals tab. */
export function frequentFoods({ meals, foods }: Eating): RankedFood[] {
  return rankFoods({ meals, foods: foods.filter(isOfferable) })
    .filter(({ count }) => count > 0)
    .slice(0, MOST_CHIPS);
}

/** The most frequent food of the drink entries. */
export function frequentDrink({ meals, foods }: Eating): EatenFood | undefined {
  const drinks = meals.filter((meal) => meal.isDrink);
  const ranked = frequentFoods({ meals: drinks, foods });
  const tied = ranked.filter(({ count }) => count === ranked[0].count).map(({ food }) => food);
  // Someone who always has "tea with milk" drinks tea.
  return tied.find(({ id }) => drinks.some((drink) => drink.foodIds[0] === id)) ?? tied.at(0);
}

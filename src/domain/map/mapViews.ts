import { CHART_MINIMUM, listedFoods, type FoodMap, type FoodStat } from './foodMap';

const PROGRESS_LINES = 3;

/** The List by hard followers beyond what the user's average would give. Generic words stay last. */
export function listedByHard(map: FoodMap): FoodStat[] {
  const { overall } = map;
  const extraHard = ({ hard, followed }: FoodStat): number =>
    hard - (followed * overall.hard) / overall.followed;
  return listedFoods(map).sort(
    (a, b) => Number(a.food.isGeneric) - Number(b.food.isGeneric) || extraHard(b) - extraHard(a),
  );
}

export function chartedFoods(map: FoodMap): FoodStat[] {
  return listedFoods(map).filter((stat) => stat.followed >= CHART_MINIMUM);
}

/** The few foods that are nearest to filling an empty List or Chart. */
export function nearestFoods(map: FoodMap): FoodStat[] {
  return [...map.stats.values()]
    .filter((stat) => stat.followed > 0)
    .sort((a, b) => b.followed - a.followed)
    .slice(0, PROGRESS_LINES);
}

import type { FoodGroup, Role } from './term';
import * as amounts from './words/amounts';
import * as animal from './words/animalFoods';
import * as brands from './words/brands';
import * as describing from './words/describing';
import * as diary from './words/diaryWords';
import * as drinks from './words/drinks';
import { FOOD_EMOJI } from './words/emoji';
import * as everyday from './words/everydayWords';
import * as grammar from './words/grammar';
import * as pantry from './words/pantry';
import {
  CITIES_AND_COUNTRIES,
  COMPANY,
  FIRST_NAMES,
  OUTINGS,
  PEOPLE,
  VENUES,
} from './words/peopleAndPlaces';
import * as plant from './words/plantFoods';
import * as treats from './words/treats';
import * as uneaten from './words/uneaten';
import * as westernDishes from './words/westernDishes';
import * as worldDishes from './words/worldDishes';

/** Which lists hold each group of foods. A food's group decides which longer names it joins. */
export const FOOD_LISTS: Record<FoodGroup, string[]> = {
  generic: [pantry.GENERIC],
  protein: [animal.MEAT, animal.SEAFOOD, animal.EGGS, plant.PLANT_PROTEINS],
  vegetable: [plant.VEGETABLES, plant.PULSES],
  fruit: [plant.FRUIT],
  nut: [plant.NUTS_AND_SEEDS],
  grain: [pantry.GRAINS, pantry.PASTA_AND_NOODLES],
  bread: [pantry.BREADS],
  cheese: [animal.CHEESES],
  dairy: [animal.DAIRY],
  flavour: [pantry.HERBS_AND_SPICES, pantry.CONDIMENTS, pantry.SWEETENERS, pantry.SUPPLEMENTS],
  sweet: [treats.BAKING, treats.DESSERTS, treats.CONFECTIONERY],
  snack: [treats.SNACKS, treats.BREAKFAST_CEREALS],
  drink: Object.values(drinks),
  dish: [...Object.values(westernDishes), ...Object.values(worldDishes)],
};

/** Which lists hold the words of each other role. A word listed twice keeps its first role. */
export const ROLE_LISTS: Record<Exclude<Role, 'food' | 'unknown'>, string[]> = {
  without: [uneaten.WITHOUT],
  not: [uneaten.NOT],
  wish: [uneaten.WISHES],
  habit: [uneaten.HABITS],
  correction: [uneaten.CORRECTIONS],
  removed: [uneaten.REMOVED],
  leftOut: [uneaten.LEFT_OUT],
  free: ['free'],
  and: [grammar.AND],
  or: [grammar.OR],
  with: [grammar.WITH],
  comma: [grammar.LIST_MARKS],
  bracket: [grammar.BRACKETS],
  stop: [grammar.STOPS],
  at: [grammar.AT],
  from: [grammar.FROM],
  in: [grammar.IN],
  self: [grammar.SELF],
  eating: [grammar.EATING],
  serving: [grammar.SERVING],
  determiner: [grammar.DETERMINERS],
  aside: [grammar.ASIDES],
  qualifier: [describing.QUALIFIERS],
  variety: [describing.VARIETIES],
  cuisine: [describing.CUISINES],
  link: [describing.LINKS],
  form: [describing.FORMS],
  descriptor: [describing.PREPARATIONS, describing.OPINIONS, brands.SHOPS],
  amount: [amounts.NUMBERS, amounts.UNITS, amounts.SIZES, amounts.PORTIONS, amounts.NUTRIENTS],
  emoji: [FOOD_EMOJI],
  brand: [brands.BRANDS],
  venue: [VENUES],
  person: [PEOPLE, COMPANY, FIRST_NAMES],
  ordinary: [
    uneaten.STILL_EATEN,
    OUTINGS,
    CITIES_AND_COUNTRIES,
    ...Object.values(diary),
    ...Object.values(everyday),
  ],
};

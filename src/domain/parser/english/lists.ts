import type { FoodGroup, Role } from './term';
import * as amounts from './words/amounts';
import * as animal from './words/animalFoods';
import * as describing from './words/describing';
import * as grammar from './words/grammar';
import * as pantry from './words/pantry';
import * as plant from './words/plantFoods';
import * as uneaten from './words/uneaten';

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
  sweet: ['cake, cookie, brownie, ice cream'],
  snack: ['chips, crisps, cracker, popcorn'],
  drink: [
    'coffee, tea, latte, juice, orange juice = oj, water, milk, oat milk, beer, wine, coke, smoothie',
  ],
  dish: ['soup, salad, sandwich, pizza, burger, curry, fries, mac and cheese, fish and chips'],
};

/** Which lists hold the words of each other role. A word listed twice keeps its first role. */
export const ROLE_LISTS: Record<Exclude<Role, 'food' | 'unknown'>, string[]> = {
  without: [uneaten.WITHOUT],
  not: [uneaten.NOT],
  wish: [uneaten.WISHES],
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
  variety: [describing.VARIETIES, describing.CUISINES],
  form: [describing.FORMS],
  descriptor: [describing.PREPARATIONS, describing.OPINIONS],
  amount: [amounts.NUMBERS, amounts.UNITS, amounts.PORTIONS, amounts.NUTRIENTS],
  emoji: [],
  brand: [],
  venue: [],
  person: [],
  ordinary: [uneaten.STILL_EATEN, 'breakfast, lunch, dinner, snack, morning, today, was, it'],
};

import { MENUS, type Menu } from './menus';

const FILLINGS =
  'chicken,beef,pork,lamb,tofu,shrimp,salmon,tuna,mushroom,spinach,lentil,chickpea,pumpkin,duck,crab,turkey,cauliflower,smoked mackerel,spicy roasted butternut squash'.split(
    ',',
  );
const DISHES = 'curry,soup,salad,sandwich,risotto,stew,pie,taco,dumpling,casserole'.split(',');

/** About 200 foods, some with long names. */
export function wideMenu(): Menu {
  const mains = DISHES.flatMap((dish) => FILLINGS.map((filling) => `${filling} ${dish}`));
  return { ...MENUS.en, lunch: mains, dinner: mains.map((main) => `${main} with rice`).reverse() };
}

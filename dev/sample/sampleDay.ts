import { bandOf, type BristolType } from '@/domain/bristol';
import type { MovementInput } from '@/domain/movement';
import type { Menu } from './menus';
import type { Random } from './seededRandom';

/** `hour` counts from the day's midnight, and has a fraction. */
export interface SampleMeal {
  hour: number;
  text: string;
  placeName?: string;
}

export interface SampleMovement extends Pick<
  MovementInput,
  'bristol' | 'colour' | 'symptoms' | 'note'
> {
  hour: number;
}

const USUAL_TYPES: BristolType[] = [4, 4, 4, 3, 3, 5, 5, 6, 5, 2, 6, 6, 7, 1];
const TYPES_AFTER_THE_SUSPECT: BristolType[] = [6, 6, 6, 7, 6, 5, 7];

const LIKELY_SYMPTOMS = {
  hard: { chance: 0.45, symptoms: ['bloating', 'straining', 'incomplete'] },
  normal: { chance: 0.06, symptoms: ['bloating', 'gas'] },
  loose: { chance: 0.35, symptoms: ['pain', 'cramps', 'bloating', 'urgency'] },
};

export function sampleDay(
  random: Random,
  menu: Menu,
): { meals: SampleMeal[]; movements: SampleMovement[] } {
  const meal = (from: number, to: number, texts: string[]): SampleMeal => ({
    hour: random.between(from, to),
    text: random.favour(texts),
  });
  const movement = (from: number, to: number, types: BristolType[]): SampleMovement =>
    sampleMovement(random, menu, random.between(from, to), random.favour(types));

  const placeName = random.chance(0.15) ? random.favour(menu.places) : undefined;
  const meals = [
    meal(7, 7.9, menu.breakfast),
    { ...meal(12.5, 13.6, menu.lunch), placeName },
    meal(18.2, 20.2, menu.dinner),
  ];
  if (random.chance(0.25)) meals.push(meal(22, 22.8, menu.snack));

  const movements = [];
  if (random.chance(0.85)) movements.push(movement(8, 8.8, USUAL_TYPES));
  if (random.chance(0.35)) movements.push(movement(15, 18, USUAL_TYPES));

  if (random.chance(0.25)) {
    meals.push(meal(9, 9.6, menu.suspect));
    movements.push(movement(11.3, 12.4, TYPES_AFTER_THE_SUSPECT));
  } else if (random.chance(0.75)) {
    meals.push(meal(9, 10.5, menu.drink));
  }
  return { meals, movements };
}

function sampleMovement(
  random: Random,
  menu: Menu,
  hour: number,
  bristol: BristolType,
): SampleMovement {
  const { chance, symptoms } = LIKELY_SYMPTOMS[bandOf(bristol)];
  return {
    hour,
    bristol,
    colour: random.chance(0.3) ? random.favour(['brown', 'brown', 'brown', 'yellow']) : null,
    symptoms: symptoms.filter(() => random.chance(chance)),
    note: bandOf(bristol) === 'loose' && random.chance(0.2) ? random.favour(menu.notes) : null,
  };
}

import { CHEESES } from './animalFoods';
import { BREAKFAST_CEREALS } from './treats';

/** A word for its kind adds nothing after these foods: "Sprite soda" is sprite. */
export const KINDS = [
  { kinds: 'cereal', foods: BREAKFAST_CEREALS },
  { kinds: 'cheese', foods: CHEESES },
  {
    kinds: 'soda, cola',
    foods: 'coke, diet coke, pepsi, diet pepsi, sprite, 7up, fanta, dr pepper, mountain dew',
  },
  { kinds: 'sports drink, energy drink, drink', foods: 'gatorade, powerade, red bull, celsius' },
  { kinds: 'coffee', foods: 'espresso, americano, cappuccino, nespresso' },
  {
    kinds: 'wine',
    foods: `merlot, malbec, cabernet, shiraz, zinfandel, pinot noir, pinot grigio, chardonnay,
      sauvignon blanc, riesling, moscato, port`,
  },
  { kinds: 'beer', foods: 'lager, guinness, heineken, corona, budweiser, bud light, coors' },
  {
    kinds: 'chips, potato chips, tortilla chips, corn chips, crisps',
    foods: 'doritos, cheetos, fritos, pringles, ruffles, tostitos',
  },
  {
    kinds: 'bar, candy, candy bar, chocolate bar',
    foods: `kit kat, snickers, twix, milky way, butterfinger, almond joy, baby ruth, skittles,
      starburst, m&m's`,
  },
  {
    kinds: 'pasta, noodle',
    foods: 'spaghetti, fusilli, rigatoni, macaroni, linguine, fettuccine, rotini, orzo, vermicelli',
  },
  {
    kinds: 'sandwich, burger',
    foods: 'big mac, whopper, quarter pounder, mcchicken, filet-o-fish, reuben, sub, panini',
  },
  { kinds: 'squash', foods: 'zucchini' },
  { kinds: 'juice', foods: 'v8, capri sun, ribena, sunny d' },
];

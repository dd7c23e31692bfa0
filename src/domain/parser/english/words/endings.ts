import type { Ending, FoodGroup } from '../term';

const SAVOURY: FoodGroup[] = ['protein', 'vegetable', 'cheese', 'flavour', 'nut'];
const SWEET: FoodGroup[] = ['fruit', 'nut', 'flavour'];
const INGREDIENTS: FoodGroup[] = [...SAVOURY, 'fruit', 'grain', 'dairy'];

/** Foods that end longer names, and the groups of food that may come before them. */
export const ENDINGS: (Ending & { words: string })[] = [
  {
    words: `sandwich, wrap, sub, hoagie, panini, toastie, butty, burger, cheeseburger, slider,
      hot pocket, burrito, burrito bowl, taco, quesadilla, enchilada, pizza, calzone`,
    after: [...SAVOURY, 'dish'],
    aloneAfter: ['fruit', 'grain', 'bread', 'dairy', 'sweet'],
    mostFoods: 5,
    isDish: true,
  },
  {
    words: `soup, stew, chowder, bisque, curry, casserole, stir fry, omelette, frittata, quiche,
      scramble, risotto, lasagna, gratin, tagine, biryani, pilaf, pulao, paella, fried rice,
      sushi`,
    after: SAVOURY,
    aloneAfter: ['fruit', 'grain', 'dairy', 'dish'],
    mostFoods: 4,
    isDish: true,
  },
  {
    words: `ravioli, tortellini, dumpling, gyoza, samosa, empanada, tamale, fritter, kebab,
      skewer, hash, pasty, masala, korma, vindaloo, stroganoff, ramen, pho, sashimi, nigiri,
      tempura, katsu, chow mein, lo mein, pad thai, spring roll, shawarma, gyro, fajita, paratha,
      dosa, sabzi`,
    after: SAVOURY,
    aloneAfter: ['fruit', 'grain', 'dairy'],
    mostFoods: 3,
  },
  {
    words: 'salad, slaw',
    after: [...SAVOURY, 'fruit'],
    aloneAfter: ['grain'],
    mostFoods: 4,
    isDish: true,
  },
  {
    words: `cake, pie, tart, muffin, pancake, waffle, crepe, scone, cookie, biscuit, brownie,
      cupcake, cheesecake, donut, pastry, danish, strudel, turnover, crumble, cobbler, pudding,
      mousse, loaf, ice cream, gelato, sorbet, sundae, parfait, fudge, flapjack, candy, popsicle,
      mochi, wafer, mcflurry`,
    after: SWEET,
    aloneAfter: ['vegetable', 'grain', 'dairy', 'cheese', 'protein', 'sweet'],
    mostFoods: 4,
    isDish: true,
  },
  {
    words: 'smoothie, shake, milkshake, bar',
    after: [...SWEET, 'vegetable'],
    aloneAfter: ['grain', 'sweet', 'dairy', 'drink', 'snack'],
    mostFoods: 5,
  },
  {
    words:
      'juice, jam, jelly, preserve, marmalade, compote, chutney, lemonade, lassi, kombucha, cider',
    after: ['fruit'],
    aloneAfter: ['vegetable', 'flavour', 'nut'],
    mostFoods: 4,
  },
  {
    words: `sauce, dressing, vinaigrette, seasoning, marinade, glaze, dip, spread, topping,
      filling, gravy, broth, stock, oil, vinegar, flour, starch, seed, frosting, icing, creamer,
      patty, nugget, cutlet, meat sauce, cream sauce, cheese sauce, salad dressing`,
    after: ['flavour', 'nut'],
    aloneAfter: [...INGREDIENTS, 'dish', 'sweet'],
    mostFoods: 4,
  },
  { words: 'crisps', after: ['flavour', 'nut'], aloneAfter: INGREDIENTS, mostFoods: 4 },
  {
    words:
      'chop, breast, thigh, wing, drumstick, rib, loin, tenderloin, shank, liver, mince, jerky, meat, roe',
    after: ['protein'],
    aloneAfter: ['flavour'],
    mostFoods: 3,
  },
  {
    words: `bhuna, balti, madras, jalfrezi, dhansak, rogan josh, karahi, tikka, kofta, satay,
      rendang, adobo, schnitzel, souvlaki, goulash, taquito, flauta, bao, bap, barm`,
    after: ['protein'],
    aloneAfter: SAVOURY,
    mostFoods: 3,
  },
  {
    words: 'roll, bun, bagel, baguette, ciabatta, croissant, flatbread, pita',
    after: [],
    aloneAfter: [...INGREDIENTS, 'dish', 'bread'],
    mostFoods: 4,
  },
  {
    words: `noodle, pasta, spaghetti, penne, rigatoni, linguine, fettuccine, tagliatelle,
      macaroni, orzo, gnocchi, udon, soba, alfredo, carbonara, bolognese, marinara, arrabbiata,
      ragu`,
    after: [],
    aloneAfter: [...SAVOURY, 'grain', 'dish'],
    mostFoods: 3,
  },
  {
    words: 'teriyaki, caesar, chili, meatball, hummus, pesto, salsa',
    after: [],
    aloneAfter: SAVOURY,
    mostFoods: 2,
  },
  {
    words: 'bread, toast, tortilla, naan, roti, focaccia, cracker, chips, pretzel, popcorn',
    after: [],
    aloneAfter: ['vegetable', 'fruit', 'nut', 'grain', 'flavour', 'cheese', 'bread'],
    mostFoods: 3,
  },
  {
    words: `yogurt, kefir, skyr, oats, oatmeal, granola, muesli, chocolate, cream, cream cheese,
      butter, syrup, tea, chai, soda, seltzer, sparkling water, margarita, martini, mojito,
      protein shake, protein bar, granola bar, protein powder, whey, whey protein, pea protein,
      soy protein, casein`,
    after: [],
    aloneAfter: SWEET,
    mostFoods: 3,
  },
  { words: 'cereal, porridge', after: [], aloneAfter: [...SWEET, 'grain', 'snack'], mostFoods: 4 },
  {
    words: 'latte, cappuccino, flat white, mocha, macchiato, frappuccino',
    after: [],
    aloneAfter: [...SWEET, 'drink'],
    mostFoods: 3,
  },
  {
    words: `chicken, chicken breast, chicken thigh, chicken wing, beef, pork, pork chop, lamb,
      ham, bacon, turkey, duck, salmon, cod, tilapia, fish, shrimp, prawn, tofu, paneer`,
    after: [],
    aloneAfter: ['flavour', 'nut'],
    mostFoods: 3,
  },
  {
    words: `potato, fries, almond, peanut, cashew, aioli, mayonnaise, ranch, ranch dressing,
      bbq sauce`,
    after: [],
    aloneAfter: ['flavour'],
    mostFoods: 3,
  },
  {
    words: 'bowl, bake, melt, club, skillet',
    after: [],
    aloneAfter: [...INGREDIENTS, 'dish'],
    mostFoods: 4,
  },
  { words: 'rice, milk', after: [], aloneAfter: ['flavour', 'nut'], mostFoods: 3 },
  {
    words: `sausage, steak, hot dog, frankfurter, bratwurst, kielbasa, bologna, pastrami, cold cut,
      pate, tongue, gizzard`,
    after: [],
    aloneAfter: ['protein', 'flavour'],
    mostFoods: 2,
  },
  {
    words: `nectar, cordial, punch, slushie, fanta, snapple, kool-aid, gatorade, powerade, la croix,
      white claw, schnapps, liqueur, daiquiri, gelatin, cheerios, special k, mini-wheats,
      refresher`,
    after: [],
    aloneAfter: ['fruit', 'flavour'],
    mostFoods: 3,
  },
  { words: 'cheese', after: ['cheese'], aloneAfter: [], mostFoods: 3 },
  {
    words: 'beer, wine, lager, ale, energy drink',
    after: [],
    aloneAfter: ['drink', 'flavour'],
    mostFoods: 2,
  },
];

/** What may come before any other food of a group: "lamb bhuna", "caramel macaron". */
export const ENDINGS_BY_GROUP: Partial<Record<FoodGroup, Ending>> = {
  dish: { after: [], aloneAfter: SAVOURY, mostFoods: 3 },
  sweet: { after: [], aloneAfter: SWEET, mostFoods: 3 },
  snack: { after: [], aloneAfter: ['flavour', 'cheese'], mostFoods: 3 },
  drink: { after: [], aloneAfter: ['flavour'], mostFoods: 3 },
  bread: { after: [], aloneAfter: ['flavour', 'grain'], mostFoods: 2 },
};

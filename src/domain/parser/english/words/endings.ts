import type { Ending, FoodGroup } from '../term';

const SAVOURY: FoodGroup[] = ['protein', 'vegetable', 'cheese', 'flavour', 'nut'];
const SWEET: FoodGroup[] = ['fruit', 'nut', 'flavour'];
const INGREDIENTS: FoodGroup[] = [...SAVOURY, 'fruit', 'grain', 'dairy'];

/** Foods that end longer names, and the groups of food that may come before them. */
export const ENDINGS: (Ending & { words: string })[] = [
  {
    words: `
    sandwich, wrap, sub, hoagie, panini, toastie, butty, burger, cheeseburger, slider, burrito, taco,
    quesadilla, enchilada, fajita, pizza, calzone, club`,
    after: [...SAVOURY, 'dish'],
    inPairAfter: ['fruit', 'grain', 'bread', 'dairy'],
    takesSeveral: true,
  },
  {
    words: `
    soup, stew, chowder, bisque, curry, casserole, stir fry, omelette, frittata, quiche, scramble,
    risotto, lasagna, ravioli, tortellini, gratin, tagine, biryani, pilaf, pulao, paella, dumpling,
    gyoza, samosa, empanada, tamale, fritter, kebab, skewer, hash, pasty, masala, korma, vindaloo,
    madras, jalfrezi, stroganoff, ramen, pho, sushi, sashimi, nigiri, maki, tempura, katsu, poke,
    fried rice, chow mein, lo mein, pad thai, spring roll, egg roll, shawarma, gyro, paratha, dosa,
    pakora, sabzi, bao, tostada, chimichanga, gumbo, jambalaya, ceviche, croquette, schnitzel`,
    after: SAVOURY,
    inPairAfter: ['fruit', 'grain', 'dairy'],
    takesSeveral: true,
  },
  {
    words: 'salad, slaw',
    after: [...SAVOURY, 'fruit'],
    inPairAfter: ['grain'],
    takesSeveral: true,
  },
  {
    words: `
    cake, pie, tart, muffin, pancake, waffle, crepe, scone, cookie, biscuit, brownie, cupcake,
    cheesecake, donut, pastry, danish, strudel, turnover, crumble, cobbler, pudding, mousse, loaf,
    ice cream, gelato, sorbet, sundae, parfait, fudge, flapjack, candy, popsicle`,
    after: SWEET,
    inPairAfter: ['vegetable', 'grain', 'dairy', 'cheese', 'protein', 'sweet'],
    takesSeveral: true,
  },
  {
    words: 'smoothie, shake, milkshake, bar',
    after: [...SWEET, 'vegetable', 'grain', 'sweet'],
    inPairAfter: ['dairy', 'drink', 'snack'],
    takesSeveral: true,
  },
  {
    words:
      'juice, jam, jelly, preserve, marmalade, compote, chutney, lemonade, lassi, kombucha, cider',
    after: ['fruit', 'vegetable'],
    inPairAfter: ['flavour', 'nut'],
    takesSeveral: false,
  },
  {
    words: `
    sauce, dressing, vinaigrette, seasoning, marinade, glaze, dip, spread, topping, filling, gravy,
    broth, stock, oil, vinegar, syrup, flour, starch, seed, sprout, frosting, icing, creamer, drink,
    patty, nugget, cutlet, chop, breast, thigh, wing, leg, drumstick, rib, loin, tenderloin, shank,
    liver, mince, jerky, meat, crisps, roll, bun, bagel, baguette, croissant`,
    after: INGREDIENTS,
    inPairAfter: ['dish', 'sweet', 'bread'],
    takesSeveral: false,
  },
  {
    words: `
    rice, noodle, pasta, spaghetti, penne, linguine, fettuccine, tagliatelle, gnocchi, udon, couscous,
    mac and cheese, alfredo, carbonara, bolognese, parmigiana, teriyaki, tikka, satay, adobo, chili,
    nachos, meatball, congee, dal, mash, roast, flatbread`,
    after: [],
    inPairAfter: SAVOURY,
    takesSeveral: false,
  },
  {
    words: 'bread, toast, tortilla, pita, naan, roti, focaccia, cracker, chips, pretzel, popcorn',
    after: [],
    inPairAfter: ['vegetable', 'fruit', 'nut', 'grain', 'flavour', 'cheese', 'bread'],
    takesSeveral: false,
  },
  {
    words: `
    yogurt, greek yogurt, frozen yogurt, kefir, skyr, oatmeal, porridge, overnight oats, granola, muesli,
    cereal, custard, chocolate, dark chocolate, cream, cream cheese, butter, gum, tea, green tea,
    iced tea, chai, latte, mocha, macchiato, frappuccino, soda, seltzer, sparkling water, margarita,
    martini, hummus, salsa, pesto, aioli, mayonnaise, pickle`,
    after: [],
    inPairAfter: SWEET,
    takesSeveral: false,
  },
  {
    words: `
    chicken, chicken breast, chicken thigh, chicken wing, beef, pork, pork chop, lamb, ham, turkey, duck,
    salmon, cod, fish, shrimp, prawn, tofu, potato, mashed potato, fries, coffee, coke, water`,
    after: [],
    inPairAfter: ['flavour'],
    takesSeveral: false,
  },
  {
    words: 'sausage, steak, hot dog',
    after: [],
    inPairAfter: ['protein', 'flavour'],
    takesSeveral: false,
  },
  { words: 'milk', after: ['nut'], inPairAfter: ['flavour'], takesSeveral: false },
  { words: 'cheese', after: ['cheese'], inPairAfter: [], takesSeveral: false },
];

/** Pairs that name one filling, in either order, when a dish follows them. */
export const FILLING_PAIRS = `
ham and cheese, ham and swiss, ham and egg, ham and pineapple, ham and mushroom, ham and tomato,
egg and cheese, egg and bacon, egg and sausage, egg and cress, egg and potato, bacon and cheese,
bacon and brie, sausage and cheese, turkey and cheese, turkey and avocado, steak and cheese,
steak and ale, steak and onion, beef and cheese, beef and broccoli, beef and bean, beef and barley,
beef and vegetable, bean and cheese, bean and rice, cheese and onion, cheese and tomato,
cheese and pickle, cheese and mushroom, cheese and spinach, cheese and broccoli, chicken and mushroom,
chicken and leek, chicken and bacon, chicken and rice, chicken and vegetable, chicken and cheese,
chicken and avocado, chicken and sweetcorn, chicken and chorizo, chicken and broccoli,
tuna and sweetcorn, tuna and cucumber, tuna and mayonnaise, tuna and cheese, pork and apple,
pork and chive, pork and cabbage, lamb and mint, salmon and cream cheese, salmon and avocado,
smoked salmon and cream cheese, leek and potato, carrot and coriander, carrot and ginger, pea and ham,
pea and mint, tomato and basil, tomato and mozzarella, tomato and cucumber, tomato and lentil,
broccoli and stilton, broccoli and cheddar, spinach and feta, spinach and ricotta,
spinach and artichoke, spinach and mushroom, spinach and chickpea, pepperoni and mushroom,
pepperoni and sausage, garlic and herb, oil and vinegar, fruit and nut, fruit and yogurt,
oats and honey, oats and raisin, apple and cinnamon, apple and blackberry, strawberry and banana,
peanut butter and banana, peanut butter and honey, peanut butter and jam, lemon and ginger,
honey and lemon, honey and mustard, date and walnut, beet and goat cheese, maple and brown sugar
`;

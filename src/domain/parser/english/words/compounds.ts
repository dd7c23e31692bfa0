/** Pairs that name one filling, in either order, when a dish follows them. */
export const FILLING_PAIRS = `
ham and cheese, ham and egg, ham and pineapple, ham and mushroom, ham and tomato, egg and cheese,
egg and bacon, egg and sausage, egg and cress, egg and potato, bacon and cheese, bacon and brie,
sausage and cheese, turkey and cheese, turkey and avocado, steak and cheese, steak and ale,
steak and onion, beef and cheese, beef and broccoli, beef and bean, beef and barley,
beef and vegetable, bean and cheese, bean and rice, cheese and onion, cheese and tomato,
cheese and pickle, cheese and mushroom, cheese and spinach, cheese and broccoli,
chicken and mushroom, chicken and leek, chicken and bacon, chicken and rice, chicken and vegetable,
chicken and cheese, chicken and avocado, chicken and sweetcorn, chicken and chorizo,
chicken and broccoli, tuna and sweetcorn, tuna and cucumber, tuna and mayonnaise, tuna and cheese,
pork and apple, pork and chive, pork and cabbage, lamb and mint, salmon and cream cheese,
salmon and avocado, smoked salmon and cream cheese, leek and potato, carrot and coriander,
carrot and ginger, pea and ham, pea and mint, tomato and basil, tomato and mozzarella,
tomato and cucumber, tomato and lentil, broccoli and stilton, broccoli and cheddar,
spinach and feta, spinach and ricotta, spinach and artichoke, spinach and mushroom,
spinach and chickpea, pepperoni and mushroom, pepperoni and sausage, garlic and herb,
oil and vinegar, fruit and nut, fruit and yogurt, oats and honey, oats and raisin,
apple and cinnamon, apple and blackberry, strawberry and banana, peanut butter and banana,
peanut butter and honey, peanut butter and jam, lemon and ginger, honey and lemon,
honey and mustard, date and walnut, beet and goat cheese, maple and brown sugar,
black bean and corn
`;

/** Dishes that are named after any two fillings: "squash and sage ravioli". */
export const FILLED_DISHES = `
sandwich, wrap, sub, panini, toastie, quesadilla, burrito, pizza, calzone, omelette, frittata,
quiche, scramble, ravioli, tortellini, risotto, lasagna, soup, stew, casserole, stir fry, dumpling,
pasty, pie, tart, crumble, muffin, scone, smoothie, taco, enchilada, wonton, empanada, skewer
`;

/** Dishes that can also come first, as a way to cook the next food: "curry chicken". */
export const DISH_STYLES = `
roast, curry, red curry, green curry, stir fry, stew, scramble, tempura, katsu, sushi, hibachi,
satay, masala, tikka, adobo, bulgogi, taco, fajita, gyro, shawarma, doner, hamburger, parmesan,
coconut
`;

/** Drinks that also flavour a food: "rum cake", "matcha cookie". */
export const FLAVOURING_DRINKS = `
rum, bourbon, whiskey, brandy, amaretto, baileys, kahlua, limoncello, sherry, guinness, champagne,
tequila, matcha, green tea, earl grey, chai, mocha, eggnog
`;

/** Nobody eats just one of these, so in the singular they describe the next food: "cherry yogurt". */
export const EATEN_BY_THE_HANDFUL = `
berry, strawberry, blueberry, raspberry, blackberry, cranberry, blackcurrant, cherry, raisin,
sultana, nut, almond, walnut, pecan, hazelnut, pistachio, cashew, peanut, lentil, chickpea, bean,
black bean, pea, prawn
`;

/** Ordinary English words that are also common in the names of dishes, mostly in other tongues. */
export const LOOKALIKES = `
al, au, bear, con, dan, de, di, do, dog, du, ear, el, en, et, king, la, le, long, man, mon, nan,
pan, pot, sam, sea, sin, song, sun, tie, tom, ya, yo
`;

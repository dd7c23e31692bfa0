/** Words too vague for a verdict. A longer name, such as soy sauce, is not generic. */
export const GENERIC = `
sauce, dressing, seasoning, spice, topping, dip, condiment, garnish, marinade, spread, filling,
glaze, herb, side dish
`;

export const GRAINS = `
rice, white rice, brown rice, wild rice, black rice, basmati rice = basmati, jasmine rice,
sticky rice, sushi rice, long grain rice, pilau rice, oats, rolled oats, steel cut oats,
porridge oats, oatmeal, oat bran, quinoa, couscous, bulgur, barley, pearl barley, farro, freekeh,
spelt, millet, sorghum, teff, amaranth, buckwheat, wheat, wheat germ, rye, bran, semolina, polenta,
cornmeal, cornstarch, grits, grain, flour, all-purpose flour, starch, tapioca, sago, malt, gluten,
ragi, jowar, bajra, besan, rava, maize, breadcrumb, panko, granola, muesli, cereal, vegetable rice,
tomato rice, mushroom rice, egg rice, dirty rice, yellow rice, spanish rice, mexican rice, red rice,
arborio rice, kamut, einkorn, kasha, farina, fonio, masa, atta, arrowroot, wheat berry,
almond flour, rice flour, oat flour, corn flour, wheat flour, rice paper, almond meal,
flaxseed meal = flax meal, wheat bran, rice bran, corn grits, cheese grits, hominy grits, gram flour
`;

export const PASTA_AND_NOODLES = `
pasta, spaghetti, penne = penne pasta, fusilli, rigatoni, macaroni, elbow macaroni, linguine,
fettuccine, tagliatelle, pappardelle, farfalle, bow tie pasta, angel hair pasta = angel hair,
rotini, ziti, orzo, orecchiette, bucatini, cavatappi, vermicelli, gnocchi, spaetzle, noodle,
egg noodle, rice noodle, glass noodle, instant noodle, cup noodle, pot noodle, udon = udon noodle,
soba = soba noodle, somen, shirataki, zoodle = zucchini noodle, lentil pasta, chickpea pasta,
pasta shell = shell pasta
`;

export const BREADS = `
bread, toast, white bread, brown bread, wheat bread, whole wheat bread, wholemeal bread,
multigrain bread, granary bread, seeded bread, rye bread,
sourdough = sourdough bread = sour dough bread, pumpernickel, soda bread, garlic bread, cornbread,
ezekiel bread, baguette, ciabatta, focaccia, brioche, challah, bagel, everything bagel, bialy, roll,
bread roll, dinner roll, kaiser roll, bun, bap, english muffin, crumpet, croissant,
pita = pita bread, naan = naan bread, roti, chapati, phulka, paratha, puri, bhatura, kulcha, thepla,
papad, poppadom = papadum, flatbread, lavash, injera, tortilla, corn tortilla, flour tortilla,
arepa, matzo, breadstick, crouton, crostini, crispbread, rusk, loaf, texas toast, melba toast,
yorkshire pudding, stuffing = bread stuffing, mantou, pandesal, simit, bannock, pav,
burger bun = hamburger bun, hot dog bun, sandwich bread, sandwich thins, sub roll, taco shell,
pizza crust, pizza dough, butter naan, bolillo, lefse, farl, barm, bloomer, khobz, melon pan,
fry bread, tiger bread, tea bread, hoagie roll, pretzel bun, milk bread, dough ball,
cornbread stuffing = cornbread dressing
`;

export const HERBS_AND_SPICES = `
salt, sea salt, kosher salt, pepper, black pepper, peppercorn, garlic = garlic clove = clove garlic,
ginger, lemon, lime, yuzu, basil, parsley, cilantro, coriander, mint, peppermint, spearmint, dill,
chive, oregano, thyme, rosemary, sage, tarragon, marjoram, bay leaf, curry leaf, lemongrass,
galangal, cinnamon, nutmeg, clove, allspice, cardamom, cumin, jeera, turmeric, paprika,
cayenne = cayenne pepper, chili, chili flake, red pepper flake, chili powder, curry powder,
garam masala, five spice, saffron, sumac, za'atar, anise, star anise, caraway, fenugreek,
asafoetida, tamarind, sesame, vanilla, lavender, hibiscus, elderflower, jasmine, cocoa, cacao,
cacao nib, carob, pumpkin spice, lemon pepper, msg, furikake, tajin, gochugaru, yeast,
nutritional yeast, baking powder, baking soda, gelatin, pandan, ube, chipotle, white pepper,
garlic powder, onion powder, mustard seed, fennel seed, juniper, sorrel, chervil, shiso,
ras el hanout, berbere, herbes de provence, chaat masala, ajwain, amchur, haldi, rose water,
liquid smoke, xanthan gum, pectin, agar, cream of tartar, ginseng, old bay,
everything bagel seasoning = everything but the bagel seasoning, taco seasoning, moringa, rose hip,
lemon balm, raspberry leaf, vanilla bean, key lime, salt substitute
`;

export const CONDIMENTS = `
ketchup = tomato ketchup, mustard, dijon mustard = dijon, honey mustard, mayonnaise = mayo, aioli,
relish, piccalilli, chutney, salsa, salsa verde, pico de gallo = pico, guacamole = guac, hummus,
tahini, tzatziki = tzatziki sauce, raita, baba ganoush, tapenade, pesto = pesto sauce, chimichurri,
harissa, sriracha = sriracha sauce, tabasco = tabasco sauce, sambal, gochujang, doenjang, ssamjang,
miso, wasabi, horseradish, caper, hot sauce, soy sauce, tamari, ponzu, fish sauce, oyster sauce,
hoisin = hoisin sauce, teriyaki, sweet chili, chili oil, chili crisp, bbq, bbq sauce, brown sauce,
hp sauce, worcestershire sauce, tartar sauce = tartare sauce, tomato sauce, pasta sauce,
cocktail sauce, dipping sauce, marinara = marinara sauce, passata, alfredo, ragu, arrabbiata,
bechamel, hollandaise = hollandaise sauce, bearnaise, mole, peri peri = piri piri, gravy, jus,
broth, bone broth, stock, bouillon, dashi, ranch = ranch dressing, caesar, caesar dressing,
salad dressing, salad cream, thousand island = thousand island dressing, vinaigrette, balsamic,
balsamic vinegar, vinegar, apple cider vinegar = acv, red wine vinegar, mirin, wine sauce,
red wine sauce, white wine sauce, vodka sauce, oil, olive oil = evoo, coconut oil, sesame oil,
canola oil, vegetable oil, cooking oil, cooking spray, coconut aminos, marmite, vegemite, bovril,
miracle whip, garlic butter, honey garlic, lemon juice, lime juice, achar, meat sauce, cheese sauce,
cream sauce, curry sauce, cranberry sauce, plum sauce, steak sauce, pizza sauce, enchilada sauce,
black bean sauce, mushroom sauce, yogurt sauce, buffalo sauce, blue cheese dressing, sausage gravy,
chicken broth, beef broth, vegetable broth, chicken stock, beef stock, vegetable stock,
rice vinegar, avocado oil, truffle oil, rapeseed oil, grapeseed oil, palm oil, mct oil, mango salsa,
mango pickle, tomato paste, bean dip, spinach dip, onion dip, remoulade, romesco, gremolata, toum,
zhug, muhammara, nuoc cham, shoyu, kecap manis, doubanjiang, a1 sauce, branston pickle, shortening,
tallow, suet, duck fat, bacon fat = bacon grease, pickle relish, pineapple salsa, peach salsa,
special sauce, fry sauce, onion gravy, mint sauce, bread sauce, pepper sauce, peppercorn sauce,
garlic sauce, peanut sauce, yum yum sauce
`;

export const SWEETENERS = `
sugar, brown sugar, cane sugar, icing sugar, coconut sugar, honey, maple, maple syrup, syrup,
golden syrup, agave, agave nectar, molasses, treacle, jaggery, sweetener, artificial sweetener,
stevia, splenda, sucralose, aspartame, xylitol, sorbitol, erythritol, monk fruit, jam, jelly,
marmalade, preserve, compote, lemon curd, nutella, biscoff, caramel, salted caramel, butterscotch,
toffee, dulce de leche, chocolate, dark chocolate, milk chocolate, white chocolate, chocolate chip,
frosting, icing, sprinkles, red velvet, pancake syrup, corn syrup, simple syrup, chocolate syrup,
palm sugar, allulose, truvia, sweet and low, coffee bean, espresso bean, sugar substitute,
rice syrup, cookie butter, java chip
`;

export const SUPPLEMENTS = `
protein powder = scoop protein = scoop of protein = scoop protein powder = scoop of protein powder,
whey, whey protein, pea protein, casein, collagen = collagen peptide, creatine,
psyllium = psyllium husk, metamucil, inulin, spirulina, wheatgrass, fish oil, omega 3, vitamin,
multivitamin, vitamin c, vitamin d = vitamin d3, vitamin b12, magnesium, zinc, electrolyte,
supplement, bcaa, maca, ashwagandha, greens powder, fiber supplement, cod liver oil, vitamin b,
vitamin b6, vitamin e, vitamin k, soy protein, emergen-c, benefiber, fybogel, hemp protein,
rice protein, glucose tablet = glucose tab, fiber gummy
`;

export const COFFEES = `
coffee = dark roast = dark roast coffee = medium roast coffee = light roast coffee, black coffee,
white coffee, decaf coffee, iced coffee = ice coffee, filter coffee, drip coffee, turkish coffee,
bulletproof coffee, cold brew = cold brew coffee, nitro cold brew, pour over, espresso, ristretto,
lungo, doppio, americano = caffe americano, long black, latte = caffe latte = cafe latte,
oat latte = oat milk latte = oatmilk latte, soy latte = soy milk latte, chai latte, matcha latte,
pumpkin spice latte = psl, flat white, cappuccino, cortado, macchiato, mocha, frappe,
frappuccino = frap, affogato, café au lait, café con leche, nescafe, nespresso, hazelnut coffee,
milk coffee, kopi, oat flat white, oat cappuccino, red eye, short black, dirty chai
`;

export const TEAS = `
tea = cuppa, black tea, green tea, white tea, herbal tea, iced tea = ice tea, sweet tea, milk tea,
bubble tea = boba tea, boba, earl grey = earl grey tea = earl gray = earl gray tea,
english breakfast tea, breakfast tea, oolong tea = oolong, darjeeling tea = darjeeling, assam tea,
rooibos tea = rooibos, chamomile tea = chamomile = camomile = camomile tea, peppermint tea,
mint tea, ginger tea, jasmine tea, fennel tea, barley tea, senna tea, dandelion tea, licorice tea,
pu-erh, sencha, genmaicha, hojicha, matcha = matcha tea, chai = chai tea, masala chai, yerba mate,
london fog, kombucha, tisane, arnold palmer, teh tarik, masala tea, oolong milk tea, taro milk tea
`;

export const MILKS = `
milk, whole milk, skim milk = skimmed milk, semi-skimmed milk, low-fat milk, fat-free milk,
full-fat milk, 2% milk = 2 percent milk = two percent milk,
1% milk = 1 percent milk = one percent milk, raw milk, cow's milk, goat milk, toned milk, oat milk,
soy milk, almond milk, coconut milk, rice milk, cashew milk, hemp milk, pea milk, nut milk,
plant milk, chocolate milk, strawberry milk, golden milk, lactaid, hot chocolate = hot cocoa,
horlicks, ovaltine, milo, nesquik, bournvita, eggnog, kefir = milk kefir, lassi, ayran, chaas,
yakult, actimel, drinking yogurt, milkshake, shake, protein shake, smoothie, green smoothie,
horchata, atole, huel, soylent, ensure, slimfast, muscle milk, banana milk, flax milk, lactaid milk,
malted milk, water kefir, instant breakfast
`;

export const SOFT_DRINKS = `
water = tap water = still water = filtered water = ice water = spring water = h2o, sparkling water,
mineral water, soda water, club soda, seltzer = seltzer water, tonic = tonic water, coconut water,
lemon water, cucumber water, barley water, vitamin water, juice, orange juice = simply orange = oj,
apple juice, cranberry juice = cranberry juice cocktail, grape juice, grapefruit juice,
pineapple juice, tomato juice, prune juice, carrot juice, fruit juice, green juice, nectar, cordial,
orange squash, lemonade, limeade, punch, fruit punch, soda = soda pop, pop, soft drink, fizzy drink,
cream soda, cola, coke = coca-cola, diet coke, coke zero = zero coke = coca-cola zero, pepsi,
diet pepsi, pepsi max, pepsi zero = zero pepsi, sprite, sprite zero = zero sprite, 7up = seven up,
fanta, dr pepper = dr. pepper, mountain dew = mtn dew, root beer, ginger ale, ginger beer, irn-bru,
lucozade, ribena, vimto, orangina, sunkist, fresca, snapple, capri sun, kool-aid, crystal light, v8,
la croix, perrier, pellegrino = san pellegrino, topo chico, spindrift, olipop, poppi, zevia,
jarritos, energy drink, sports drink, red bull, monster = monster energy = monster energy drink,
celsius, gatorade, gatorade zero, powerade, pedialyte, liquid iv, pocari sweat, pre-workout,
slushie = slushy, slurpee, agua fresca, mocktail, shirley temple, sikhye, kvass, aloe vera,
cherry coke, orange soda, sugarcane juice, nimbu pani, green drink, protein drink, cold drink,
pink drink, electrolyte drink, non-alcoholic beer = no alcohol beer = zero alcohol beer = na beer,
5-hour energy, baja blast, body armor, rockstar, sunny d, hi-c, yoo-hoo, sierra mist, mello yello,
big red, sparkling ice, liquid death, up and go, blackcurrant squash, refresher
`;

export const ALCOHOL = `
alcohol, booze, beer, craft beer, wheat beer, lager, ale, pale ale, ipa = ipa beer, stout, porter,
pilsner, shandy, guinness, heineken, corona, budweiser, bud light, coors, miller lite, modelo,
peroni, stella artois, michelob ultra, blue moon, cider, hard seltzer, white claw, mead, wine,
red wine = glass of red wine = glass of red, white wine = glass of white wine = glass of white,
rosé = rose wine, sparkling wine, mulled wine, plum wine, rice wine, champagne, prosecco, cava,
merlot, malbec, cabernet = cabernet sauvignon, shiraz, syrah, rioja, chianti, zinfandel, pinot,
pinot noir, pinot grigio, chardonnay, sauvignon blanc, riesling, moscato, sangria, port, sherry,
vermouth, sake, soju, makgeolli, baijiu, liquor, liqueur, vodka, gin, rum, tequila, mezcal, whiskey,
bourbon, scotch, brandy, cognac, grappa, ouzo, schnapps, amaretto, baileys, kahlua, limoncello,
jagermeister, pimm's, cocktail, gin and tonic = g and t = gin tonic, vodka soda, vodka tonic,
margarita, mojito, martini, espresso martini, negroni, daiquiri, mimosa, bellini, spritz,
aperol spritz, bloody mary, piña colada, mai tai, moscow mule, whiskey sour, highball, cosmopolitan,
paloma, caipirinha, hot toddy, long island iced tea, mixed drink, white russian, black russian,
dark and stormy, sex on the beach, tom collins, sea breeze, lemon drop, french 75, tequila sunrise,
sloe gin, black and tan, wild turkey, grey goose, crown royal, southern comfort, captain morgan,
jim beam, angry orchard, sam adams, malt liquor, wine cooler
`;

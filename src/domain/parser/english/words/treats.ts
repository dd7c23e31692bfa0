export const BAKING = `
cake, carrot cake, chocolate cake, pound cake, sponge cake, victoria sponge, coffee cake,
birthday cake, wedding cake, angel food cake, bundt cake, lava cake, layer cake, fruitcake,
lemon drizzle cake = lemon drizzle, black forest cake, tres leches cake = tres leches, funnel cake,
cake pop, cheesecake, cupcake, gateau, torte, battenberg, swiss roll, lamington, madeleine, muffin,
banana bread, gingerbread, malt loaf, teacake, hot cross bun, scone, brownie, blondie, flapjack,
cookie, chocolate chip cookie, sugar cookie, fortune cookie, cookie dough, snickerdoodle,
gingersnap, biscuit, shortbread, shortcake, biscotti, wafer, macaron, macaroon, meringue,
stroopwafel, pastry, puff pastry, filo, danish, pain au chocolat, pain aux raisins, cinnamon roll,
cinnamon bun, cinnamon swirl, bear claw, donut, donut hole, cronut, cruller, churro, beignet,
eclair, profiterole, cream puff, cannoli, baklava, strudel, turnover, pie, apple pie, key lime pie,
lemon meringue pie, banoffee pie, mince pie, tart, bakewell tart, tarte tatin, pastel de nata,
pancake, hotcake, waffle, crepe, french toast, blini, panettone, stollen, babka, mooncake,
pan dulce, concha, pop-tart, apple cider donut, cider donut, whoopie pie, boston cream pie,
cream pie, devil's food cake, upside down cake, sheet cake, king cake, monkey bread, dutch baby,
morning bun, sticky bun, sweet roll, kolache, rugelach, palmier, financier, canele, kouign amann,
eccles cake, welsh cake, fairy cake, rock cake, chelsea bun, iced bun, millionaire's shortbread,
nanaimo bar, butter tart, egg tart, popover, toaster strudel, lady finger, black and white cookie,
elephant ear, shoofly pie = shoo-fly pie, chess pie, mud pie, hummingbird cake, marble cake,
coffee roll, lemon square, date square, vanilla slice, custard slice, caramel slice, jam roly-poly,
long john donut, star crunch, oatmeal cream pie, pumpkin pie, sweet potato pie, pumpkin bread,
zucchini bread, bran muffin, corn muffin, oatmeal cookie, cheese scone, toaster pastry, tea loaf,
crumb cake, cornbread muffin, sandwich cookie, french fancy = french fancies, loaf cake
`;

export const DESSERTS = `
ice cream, soft serve, gelato, sorbet, sherbet, frozen yogurt = froyo, sundae, banana split,
popsicle, ice lolly, ice pop, shaved ice, granita, rocky road, mint chip, mcflurry = mc flurry,
magnum, cornetto, pudding, rice pudding, chia pudding, bread pudding, bread and butter pudding,
sticky toffee pudding, christmas pudding, custard, flan, mousse, trifle, parfait, tiramisu,
panna cotta, crème brûlée, crème caramel, soufflé, pavlova, eton mess, crumble, cobbler,
apple crisp, jello = jell-o, mochi, dango, taiyaki, bingsu, hotteok, halo-halo, gulab jamun, jalebi,
kheer, payasam, halwa, halva, barfi, ladoo = laddu = laddoo, rasgulla, rasmalai, kulfi, peda,
kaju katli, knafeh, turkish delight, s'mores, coffee ice cream, green tea ice cream,
matcha ice cream, ice cream sandwich, root beer float, baked alaska, clafoutis, semifreddo,
spotted dick, knickerbocker glory, angel delight, brigadeiro, alfajor, basbousa, mysore pak,
shrikhand, bibingka, cendol, yakgwa, caramel apple, candy apple, toffee apple, egg custard,
fruit fool, floating island, arctic roll, italian ice, snow cone, choc ice, wendy's frosty,
hot fudge sundae, chocolate frosty, vanilla frosty
`;

export const CONFECTIONERY = `
candy, sweets, chocolate bar, candy bar, candy cane, candy corn, cotton candy, fudge, nougat,
marzipan, praline, brittle, bonbon, marshmallow, gummy, gummy bear, gummy worm, jelly bean,
jelly baby, wine gum, licorice, lollipop, gum = chewing gum = bubble gum, cough drop, lozenge,
easter egg, peanut butter cup = reese's peanut butter cup = reese's cup, fruit snack, fruit leather,
fruit roll-up, kit kat, snickers, twix, mars bar, milky way, butterfinger, almond joy, reese's,
reese's pieces, m&m's = mms, peanut m&m's, skittles, starburst, twizzlers, haribo, sour patch kids,
swedish fish, jolly rancher, tootsie roll, hershey's kiss, maltesers, smarties, mentos, tic tac,
toblerone, dairy milk, ferrero rocher, kinder bueno, wispa, crunchie, aero, oreo = oreo cookie,
chips ahoy, fig newton, thin mint, nilla wafer, twinkie, digestive = digestive biscuit, hobnob,
rich tea biscuit = rich tea, jaffa cake, custard cream, jammie dodger, tim tam, belvita, parle-g,
marie biscuit, pocky, rice krispie treat = rice krispies treat = rice crispy treat, baby ruth,
3 musketeers = three musketeers, payday, milk duds, junior mints, peppermint patty, life savers,
airheads, laffy taffy, taffy, mike and ike, werther's, nerds, nutter butter, vanilla wafer,
girl scout cookie, milano cookie, moon pie, honey bun, ding dong, wagon wheel, curly wurly, twirl,
bounty, galaxy chocolate, quality street, creme egg, mini egg, percy pig, ginger nut,
bourbon biscuit, hi-chew, gushers, hot tamales, now and later, good and plenty, 100 grand,
pop rocks, ring pop, blow pop, fun dip, lemon head, red vine, pear drop, gum drop, chocolate button,
breath mint, after eight mint, double decker, lion bar, crunch bar, heath bar, tagalong, devil dog,
kinder egg, party ring, mini roll, cadbury flake, chocolate orange, chocolate egg,
chocolate truffle, chocolate raisin, yogurt raisin, pick and mix, dolly mixture, milky bar,
kinder bar, boost bar, mounds bar, teddy grahams
`;

export const SNACKS = `
chips, potato chips, tortilla chips, corn chips, pita chips, kettle chips, sun chips, crisps,
cracker, graham cracker, saltine = saltine cracker, water cracker, cream cracker, animal cracker,
prawn cracker, oatcake, rice cake, corn cake, pretzel, popcorn, kettle corn, pork rind,
pork scratching, trail mix, bombay mix, chex mix, corn nut, granola bar, protein bar, energy bar,
cereal bar, breakfast bar, snack bar, fiber bar, energy ball, energy bite, protein ball, energy gel,
clif bar = cliff bar, kind bar, quest bar, luna bar, rxbar = rx bar, larabar, doritos, cheetos,
hot cheetos, fritos, pringles, ruffles, tostitos, takis, funyuns,
cheez-it = cheez-its = cheez-its cracker = cheez-it cracker, goldfish = goldfish cracker,
triscuit = triscuit cracker, wheat thins, ryvita, wotsits, quavers, hula hoops, monster munch,
twiglets, mini cheddars, slim jim, peperami, lunchable, uncrustable, namkeen, bhujia, sev, murukku,
khakhra, chikki, ritz cracker = ritz, veggie straw, veggie stick, protein bite, cheese puff,
sesame stick, pizza roll, bagel bite, snack mix, bar, oyster cracker, soda cracker, club cracker,
skinny pop, pirate's booty, smartfood, bugles, perfect bar, power bar, built bar, balance bar,
zone bar, pure protein bar, that's it bar, go-gurt, graze box, go ahead bar, builder's bar,
plantain chips, banana chips, kale chips, rice cracker, popcorn cake, caramel corn, cracker jack,
sandwich cracker, pretzel crisps, popchips, popcorners, snack a jacks, wasabi pea, brunch bar,
pizza bagel, pizza pop, prawn cocktail crisps, pizza pocket
`;

export const BREAKFAST_CEREALS = `
porridge, overnight oats, bircher muesli = bircher, cream of wheat, cream of rice, breakfast cereal,
cornflakes = corn flakes, bran flakes, frosted flakes, raisin bran, all-bran, cheerios,
honey nut cheerios, special k, rice krispies = rice crispies, coco pops, cocoa puffs, cocoa pebbles,
fruity pebbles, froot loops = fruit loops, lucky charms, apple jacks, cap'n crunch = captain crunch,
cinnamon toast crunch, honey bunches of oats, grape-nuts, shredded wheat, mini-wheats, wheaties,
chex, trix, kix, weetabix = weet-bix, shreddies, frosties, crunchy nut = crunchy nut cornflakes,
ready brek, fiber one, life cereal, puffed rice, corn pops, golden grahams, honey smacks,
cookie crisp, reese's puffs, oatibix, alpen, fruit and fiber, sultana bran, nutri-grain,
malt-o-meal, great grains, corn chex, rice chex
`;

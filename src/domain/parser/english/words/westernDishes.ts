export const SANDWICHES = `
sandwich, club sandwich, breakfast sandwich, open sandwich,
grilled cheese = grilled cheese sandwich = grill cheese,
peanut butter and jelly sandwich = pb and j = pbj = pb and j sandwich = pbj sandwich = pb and jelly sandwich,
blt = blt sandwich, reuben, monte cristo, croque monsieur, croque madame, french dip, sloppy joe,
po' boy, cheesesteak, philly cheesesteak = philly cheese steak, tuna melt, patty melt, turkey club,
chicken club, lobster roll, sausage roll, sub, hoagie, panini, toastie, butty, chip butty, wrap,
breakfast wrap, burger, hamburger, cheeseburger, veggie burger, smash burger, impossible burger,
beyond burger, slider, hot dog, corn dog, chili dog, big mac, whopper, quarter pounder, mcchicken,
mcdouble, mcnugget, chicken mcnugget, mcmuffin, egg mcmuffin, sausage mcmuffin, mcgriddle,
filet-o-fish, happy meal, baconator, crunchwrap, crunchwrap supreme, zinger,
bacon egg and cheese sandwich = bec, double-double, bacon roll, chicken roll, hot pocket,
lean pocket, egg and bacon roll
`;

export const SOUPS_AND_SALADS = `
soup, chicken soup, noodle soup, chicken noodle soup, tomato soup, vegetable soup, lentil soup,
french onion soup, matzo ball soup, wedding soup, minestrone = minestrone soup, gazpacho, borscht,
bouillabaisse, consomme, mulligatawny, scotch broth, cullen skink, chowder, clam chowder, bisque,
stew, beef stew, goulash, gumbo, salad = salad bar, green salad, garden salad, house salad,
chef salad, caesar salad, greek salad, cobb salad, waldorf salad, nicoise salad = salade nicoise,
wedge salad, potato salad, pasta salad, egg salad, tuna salad, chicken salad, fruit salad,
taco salad, three bean salad, coleslaw, slaw, panzanella, buddha bowl, grain bowl, power bowl,
breakfast bowl, acai bowl, smoothie bowl, rice bowl, protein bowl, caprese salad = caprese,
tortilla soup, veggie bowl, macaroni salad = mac salad, sprout salad, bean salad, harvest bowl,
nourish bowl, split pea with ham soup, bean with bacon soup, chicken with rice soup, she-crab soup,
cup-a-soup = cuppa soup
`;

export const AMERICAN = `
fries = french fries = french fry, curly fries, home fries, waffle fries, steak fries, cheese fries,
sweet potato fries, tater tot = tot, hash brown, hash, onion ring, mozzarella stick,
jalapeno popper, mac and cheese = macaroni and cheese = macaroni cheese = mac cheese, meatloaf,
pot roast, pot pie, casserole, chili con carne, jambalaya, etouffee, hush puppy, succotash,
biscuits and gravy, shrimp and grits, chicken and waffles, chicken and dumplings,
red beans and rice, pork and beans, chicken fried steak, country fried steak, salisbury steak,
surf and turf, buffalo wing, burnt end, popcorn chicken, pigs in blankets = pig in a blanket,
ants on a log, hamburger helper, poutine, omelette, denver omelette, western omelette, scramble,
eggs benedict, eggs florentine, eggs royale, egg bite, avocado toast, stuffed pepper, latke, knish,
blintz, stir fry, cheese board, cheese plate, tv dinner, fritter, chicken a la king, egg in a hole,
hoppin' john, frito pie, tuna noodle casserole, green bean casserole, lobster tail, crab boil,
seafood boil, shrimp boil, crawfish boil, clam bake, blooming onion, seven layer dip, potato skin,
spaghettios, zucchini fries, halloumi fries, chicken fries, potato fries, hot brown, garbage plate,
egg cup, lettuce cup, city chicken, marry me chicken, hot dish, cowboy caviar, turkey chili,
kraft dinner, easy mac, shells and cheese, street corn, cauliflower steak, cauliflower wing
`;

export const BRITISH = `
fish and chips, bangers and mash, mash, toad in the hole, bubble and squeak, shepherd's pie,
cottage pie, fish pie, pork pie, steak and kidney pie, pasty, cornish pasty, beef wellington,
hotpot = hot pot, roast, roast dinner, sunday roast, carvery, full english = full english breakfast,
fry-up, ploughman's, welsh rarebit, kedgeree, coronation chicken, prawn cocktail, shrimp cocktail,
colcannon, pease pudding, neeps, tatties, ready meal, cauliflower cheese, devils on horseback,
hunter's chicken, potato waffle, potato scone, scouse, stovies, cawl, chicken pie, steak pie,
beef pie, meat pie, mixed grill
`;

export const EUROPEAN = `
pizza, margherita, calzone, stromboli, bruschetta, antipasto = antipasti, carpaccio, arancini,
risotto, lasagna, ravioli, tortellini, cannelloni, manicotti, stuffed shell, carbonara, bolognese,
spaghetti bolognese = spag bol, cacio e pepe, aglio e olio, amatriciana, puttanesca,
pasta primavera, penne alla vodka, baked ziti, pasta e fagioli, parmigiana, chicken parmesan,
eggplant parmesan, piccata, chicken marsala, cacciatore, milanese, saltimbocca, osso buco,
shrimp scampi, frittata, quiche, quiche lorraine, gratin, dauphinoise, scalloped potato,
ratatouille, cassoulet, coq au vin, beef bourguignon, duck confit, cordon bleu, steak frites,
moules, tartare, tartiflette, galette, fondue, raclette, rosti, schnitzel, currywurst, sauerbraten,
stroganoff, chicken kiev, pierogi, pelmeni, bigos, cabbage roll, paella, tapas, patatas bravas,
croquette = croqueta, moussaka, souvlaki, gyro, spanakopita, pastitsio, saganaki, dolma = dolmades,
grape leaf, cheese pizza, pepperoni pizza
`;

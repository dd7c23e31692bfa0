/** Words that matter to a gut. They stay in the name, wherever they were typed. */
export const QUALIFIERS = `
decaf = decaffeinated = decaff, half-caf, caffeine-free, gluten-free = gf,
dairy-free = df = non-dairy, lactose-free = lactofree,
sugar-free = sugarless = sf = no sugar added = no added sugar = zero sugar = 0 sugar,
fat-free = nonfat = non-fat = no fat, full-fat = full cream, low-carb, low-fodmap, low-sugar,
high-fiber, high-protein, wheat-free, grain-free, nut-free, soy-free, egg-free = eggless,
meat-free = meatless, non-alcoholic = alcohol-free, vegan, vegetarian, plant-based, keto, diet,
unsweetened = unsweet, sweetened, fried = deep-fried, stir-fried, breaded, spicy, pickled,
fermented, dried, whole wheat, wholemeal, whole grain, multigrain = multi-grain, carbonated, fizzy,
sparkling, probiotic, bunless, low-fat, reduced-fat = half-fat,
gluten-free dairy-free = gluten and dairy free = dairy and gluten free = gluten/dairy free,
onion-free garlic-free = onion and garlic free = garlic and onion free
`;

/** Words that pick out a kind of food. They stay before a food, and are no food alone. */
export const VARIETIES = `
red, green, yellow, white, black, brown, purple, pink, blue, golden, dark, blonde, sweet, sour,
wild, bitter, smoked, cured, candied, salted, sun-dried, sprouted, loaded, pulled, whipped, creamed,
creamy, cheesy, frosted, iced, mashed, refried, sticky, split, puffed, powdered, condensed, skim,
skimmed, semi-skimmed, herbal, protein, energy, veggie, string, buffalo, cajun, creole, jerk,
tandoori, szechuan = sichuan, cantonese, hawaiian, french, english, irish, scottish, welsh, swiss,
swedish, german, belgian, dutch, polish, russian, spanish, portuguese, american, canadian, cuban,
brazilian, jamaican, asian, tuscan, sicilian, southwest = southwestern, california, tropical,
sweet and sour, hot and sour, salt and vinegar, sour cream and onion, cookies and cream, cream of,
three bean, four cheese, three cheese, meat lovers, deep dish, thin crust, cool ranch, new york,
pan de, pan con, steel cut, honey roasted, beer battered, imitation, mock, malted
`;

/** A cuisine stays before a food, and alone it is the meal: "had Thai" gives thai food. */
export const CUISINES = `
chinese, japanese, korean, thai, vietnamese, indian, mexican, italian, greek, turkish, lebanese,
moroccan, ethiopian, persian, malaysian, indonesian, filipino, nepalese, caribbean, peruvian,
mediterranean, middle eastern, tex-mex
`;

export const MEANINGS_ALONE = {
  decaf: 'decaf coffee',
  'whole wheat': 'whole wheat bread',
  wholemeal: 'wholemeal bread',
  multigrain: 'multigrain bread',
  veggie: 'vegetable',
  swiss: 'swiss cheese',
  'old-fashioned': 'old fashioned',
  probiotic: 'probiotic',
  filet: 'filet',
  rasher: 'bacon',
  skim: 'skim milk',
};

/** Words that end the name of the food before them, and are no food alone: "onion powder". */
export const FORMS = `
powder, paste, extract, puree, concentrate, mix, bake, bowl, ball, bite, flake, puff, ring, cluster,
crumb, shell, skin, peel, zest, root, heart, shoot, melt, fry, crunch, finger, straw, twist, cone,
dough, batter, crust, base, isolate, husk, drink, club, skillet, popper, curl, wheel, stick, chew,
alternative
`;

/** How a food was cooked, cut or sold. These go, so that the food keeps one name. */
export const PREPARATIONS = `
grilled, chargrilled, charred, broiled, baked, roasted, oven, oven-baked, oven-roasted, dry roasted,
toasted, steamed, boiled, poached, sauteed, saute, seared, pan-seared, pan-fried, air-fried,
braised, stewed, simmered, blanched, blackened, barbecued, microwaved, microwave, reheated, heated,
warmed, cooked, uncooked, precooked, undercooked, overcooked, slow-cooked, home-cooked,
home cooking, raw, rare, medium-rare, well-done, burnt, melted, caramelized, caramelised, marinated,
seasoned, unseasoned, spiced, unflavored, buttered, dressed, topped, sliced, diced, chopped, minced,
grated, shredded, crushed, ground, cubed, halved, quartered, shaved, crumbled, flaked, slivered,
smashed, pureed, blended, peeled, unpeeled, pitted, shelled, trimmed, drained, rinsed, soaked,
wilted, squeezed, pressed, brewed, beaten, softened, cracked, julienned, spiralized, scrambled,
hard-boiled, soft-boiled, over easy, over medium, over hard, sunny side up, al dente, on the rocks,
mixed, assorted, frozen, thawed, chilled, canned, tinned, jarred, bottled, boxed, packaged, instant,
ready-made, premade, pre, store-bought, shop-bought, homemade, home-made, handmade, homegrown,
homestyle, leftover, left over, fresh, freshly, organic, natural, all natural, free-range,
cage-free, grass-fed, wild-caught, farmed, local, seasonal, boneless, skinless, seedless, bone-in,
skin-on, lean, unsalted, low-sodium, reduced-sodium, low-salt, low-calorie, low-cal, light, lite,
skinny, plain, original, classic, traditional, whole, baby, mini, thin, thick, thinly, thickly,
finely, coarsely, lightly, ripe, unripe, overripe, hot, cold, warm, lukewarm, ice cold, dry, soft,
hard, firm, smooth, crunchy, crispy, chunky, chewy, crusty, fluffy, runny, mild, strong, weak,
sharp, mature, aged, virgin, extra virgin, pure, enriched, fortified, style, brand, type, cut,
draft, draught, neat, takeaway, takeout, take-out, take-away, fillet, filet, blend, no-bake,
no-cook, no-knead, zero calorie, no calorie, no salt added, calorie-free, canned in water, in brine,
pan-roasted, pan-grilled, fire-roasted, wood-fired, flame-grilled, slow-roasted, twice-baked,
sous vide, cold-pressed, air-popped, stone-ground, old-fashioned, quick-cook, pasture-raised,
antibiotic-free, guilt-free, meal prep, mealprep, rotisserie, deli, extra lean, extra firm,
extra sharp, part-skim, rasher, zero carb, protein-packed, triple zero, double zero, zero percent,
zero fat, non-spicy, unenriched, unbleached, ready-to-eat, heat and eat, thick-cut, thin-cut,
center-cut, crinkle-cut, hand-cut, french cut, oven-ready, stove top, gas station, long grain,
short grain
`;

/** What the eater thought of it. These go too. */
export const OPINIONS = `
delicious, tasty, yummy, lovely, nice, good, great, amazing, awesome, wonderful, fantastic,
excellent, perfect, beautiful, gorgeous, incredible, decent, favorite, favourite, fave, fav, best,
healthy, unhealthy, hearty, heavy, rich, juicy, moist, greasy, oily, fatty, salty, sugary, savory,
savoury, tangy, zesty, smoky, bland, boring, soggy, stale, dodgy, gross, nasty, disgusting, awful,
terrible, horrible, mediocre, sad, cheeky, naughty, sneaky, quick, simple, basic, fancy, cheap,
expensive, posh, proper, real, authentic, gourmet, artisan, premium, deluxe, signature, famous,
special, standard, typical, super, very, slightly, fairly, pretty, old, new, appetising, edible,
exceptional, flavourful, funky, gritty, icky, lackluster, limp, mealy, mouthwatering, phenomenal,
piping hot, plump, rancid, robust, rubbery, satisfactory, skimpy, spongy, stellar, sublime, subpar,
succulent, tepid, underdone, underwhelming, zingy, icy, mega, miniature, generic, paleo
`;

/** Words that tie the foods on both sides into one name: "honey glazed ham", "pan de yuca". */
export const LINKS = `
glazed, battered, crusted, stuffed, wrapped, covered, coated, filled, infused, de, del, con, al,
alla, a la, au, aux, di, du, en, flavored, flavor
`;

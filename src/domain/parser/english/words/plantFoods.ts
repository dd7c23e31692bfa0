export const VEGETABLES = `
vegetable = veg = veggies, root vegetable, greens, mixed greens, leafy greens, salad greens,
spring greens, collard greens = collard, mustard greens, microgreens, spring mix, salad leaf,
lettuce, romaine = romaine lettuce, iceberg lettuce = iceberg, butter lettuce, little gem, spinach,
kale, chard, swiss chard, arugula, rocket, watercress, cress, endive, chicory, radicchio, escarole,
cavolo nero, cabbage, red cabbage, napa cabbage, savoy cabbage, bok choy = pak choy, choy sum,
gai lan, broccoli, broccolini, broccoli rabe, tenderstem broccoli, cauliflower,
cauliflower rice = riced cauliflower, romanesco, brussels sprout = brussel sprout, sprout,
bean sprout = mung bean sprout, alfalfa = alfalfa sprout, kohlrabi, carrot = carrot stick, parsnip,
turnip, swede, rutabaga, beet, beetroot, radish, daikon = daikon radish, celeriac,
celery = celery stick, fennel, asparagus, artichoke, jerusalem artichoke, heart of palm, bamboo,
leek, onion, red onion, white onion, green onion, spring onion, scallion, shallot, potato = spud,
sweet potato, new potato, russet potato, baked potato, jacket potato, mashed potato = mash potato,
roast potato = roasties, fingerling potato, potato wedge, yam, taro, cassava, yuca, jicama,
lotus root, burdock, water chestnut, plantain, pumpkin, squash, butternut squash = butternut,
acorn squash, spaghetti squash, summer squash, kabocha = kabocha squash, zucchini, courgette,
marrow, eggplant, aubergine, brinjal, cucumber = cucumber stick, tomato, cherry tomato,
grape tomato, plum tomato, roma tomato, heirloom tomato, sun-dried tomato, tomatillo,
bell pepper = sweet pepper, red pepper, green pepper, yellow pepper, orange pepper, hot pepper,
chili pepper, banana pepper, capsicum, green chili, red chili, jalapeno = jalapeno pepper,
habanero = habanero pepper, poblano = poblano pepper, serrano = serrano pepper,
shishito = shishito pepper, pepperoncini, pimento, corn, sweetcorn, corn on the cob, baby corn,
hominy, pea, green pea, snow pea, snap pea = sugar snap pea = sugar snap, garden pea, mushy pea,
mangetout, green bean, string bean, runner bean, okra, bhindi, gourd, bitter gourd, bottle gourd,
bitter melon, chayote, nopales, mushroom, button mushroom, chestnut mushroom, oyster mushroom,
shiitake = shiitake mushroom, portobello = portobello mushroom = portabella = portabella mushroom,
cremini = cremini mushroom = crimini = crimini mushroom, porcini = porcini mushroom,
enoki = enoki mushroom, chanterelle = chanterelle mushroom, truffle, avocado = hass avocado, olive,
black olive, green olive, kalamata olive, seaweed, nori, kelp, wakame, kombu, samphire, pickle,
dill pickle, gherkin, cornichon, sauerkraut, kimchi, crudites, aloo, gobi, palak, methi, perilla,
water spinach, orange bell pepper, scotch bonnet, morel, maitake, delicata squash,
yukon gold potato, turnip greens, beet greens, dandelion greens, field greens, mesclun, frisee,
mizuna, lamb's lettuce, leaf lettuce, artichoke heart, bamboo shoot, pea shoot, broccoli sprout,
fiddlehead, ramp, salsify, karela, lauki, mooli, petit pois, giardiniera, bread and butter pickle,
pumpkin leaf, cassava leaf, sunflower sprout, radish sprout, garlic mushroom, sea moss, mixed leaf,
beef tomato, winter squash, winter melon, creamed corn = cream style corn
`;

export const PULSES = `
bean, black bean, kidney bean, pinto bean, white bean, red bean, navy bean, cannellini bean,
butter bean, lima bean, broad bean, fava bean, borlotti bean, haricot bean, mung bean, adzuki bean,
baked bean, refried bean, soybean, edamame = edamame bean, chickpea, garbanzo bean = garbanzo,
lentil, red lentil, green lentil, puy lentil, split pea, black-eyed pea, legume, chana, moong,
masoor, toor, urad, lupini, great northern bean, chili bean, cranberry bean, green gram, black gram,
horse gram
`;

export const PLANT_PROTEINS = `
tofu, silken tofu, bean curd, tempeh, seitan, quorn, natto, tvp, soy chunk, soy curl, falafel,
beyond meat, tofurky, meat substitute, beyond sausage, veggie dog
`;

export const FRUIT = `
fruit, dried fruit, citrus, apple, green apple, granny smith apple = granny smith, gala apple,
fuji apple, honeycrisp apple, pink lady apple = pink lady, applesauce, pear, asian pear, quince,
banana, orange, blood orange, navel orange, mandarin = mandarin orange, clementine = cutie,
tangerine, satsuma, grapefruit, pomelo, kumquat, peach, nectarine, apricot, plum, damson, greengage,
prune, cherry, grape, raisin, sultana, currant, blackcurrant, redcurrant, berry, strawberry,
blueberry, raspberry, blackberry, cranberry, gooseberry, elderberry, mulberry, boysenberry,
lingonberry, huckleberry, goji berry = goji, acai = acai berry, melon, watermelon,
cantaloupe = cantaloupe melon, honeydew = honeydew melon, rockmelon, muskmelon, pineapple, mango,
papaya, guava, kiwi = kiwi fruit, passion fruit, dragon fruit, star fruit, jackfruit, breadfruit,
durian, lychee, longan, rambutan, mangosteen, persimmon, pomegranate, fig, date, medjool date,
jujube, loquat, feijoa, soursop, cherimoya, custard apple, sapodilla, chikoo, amla, prickly pear,
rhubarb, craisin, fruit cup, fruit cocktail, pomegranate seed, crab apple, sharon fruit,
stone fruit, red delicious apple, golden delicious apple
`;

export const NUTS_AND_SEEDS = `
nut, almond = almond nut, walnut, cashew = cashew nut, pecan = pecan nut, pistachio = pistachio nut,
hazelnut, macadamia = macadamia nut, peanut, groundnut, brazil nut, pine nut, chestnut, tiger nut,
coconut, seed, chia seed = chia, flaxseed = flax = flax seed, linseed, hemp, hemp seed,
pumpkin seed, pepita, sunflower, sunflower seed, sesame seed, poppy seed, almond butter,
cashew butter, nut butter, sunflower butter, soy, makhana, peanut butter = pb, soy nut
`;

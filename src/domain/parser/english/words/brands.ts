/**
 * Chains and makers. They go from a food's name, and alone they are all that is known of the meal.
 * A brand that is one product, such as Oreo or Sprite, is listed as a food instead.
 */
export const BRANDS = `
mcdonald's = mc donald's = mcd = maccas = maccies, burger king, wendy's,
kfc = kentucky fried chicken, popeyes, chick-fil-a, taco bell, del taco, qdoba, subway,
jimmy john's, jersey mike's, panera = panera bread, arby's, five guys, in-n-out, shake shack,
whataburger, jack in the box, carl's jr, culver's, dairy queen, panda express, wingstop,
buffalo wild wings, raising cane's, pizza hut, domino's, papa john's, little caesars, pizza express,
olive garden, applebee's, denny's, ihop, cheesecake factory, sweetgreen, nando's, wagamama, greggs,
pret = pret a manger, itsu, jollibee, starbucks, dunkin = dunkin donuts, tim hortons, costa, peet's,
krispy kreme, cinnabon, jamba, baskin robbins, ben & jerry's, häagen-dazs, halo top, breyers,
talenti, chobani, fage, yoplait, oikos, activia, siggi's, danone = dannon, muller, fairlife, oatly,
alpro, tropicana, minute maid, cadbury, hershey's, lindt, ghirardelli, godiva, milka, nature valley,
premier protein, lean cuisine, healthy choice, stouffer's, digiorno, eggo, lay's, walkers, kashi,
smart ones, atkins, weight watchers, marie callender's, skinny cow, rice-a-roni, steak 'n shake,
a&w, white castle, hardee's, sonic, checkers, zaxby's, bojangles, church's chicken, el pollo loco,
boston market, long john silver's, red lobster, red robin, outback, texas roadhouse, longhorn,
cracker barrel, waffle house, golden corral, tgi friday's, ruby tuesday, pf chang's,
noodles and company, firehouse subs, quiznos, potbelly, moe's, baja fresh, smoothie king,
tropical smoothie cafe, auntie anne's, einstein bros, au bon pain, caribou, dutch bros, caffe nero,
california pizza kitchen, papa murphy's, sbarro, cold stone, pinkberry, yo sushi, zizzi,
wetherspoons, toby carvery, hungry jack's, guzman y gomez, clif, philadelphia, lurpak, kerrygold,
jif, skippy, coffee mate, folgers, pg tips, swiss miss, maruchan, chef boyardee, little debbie,
country crock, smart balance, earth balance, dasani, aquafina, evian, canada dry
`;

/** Shops, and makers of too many things to stand for a food. They always go. */
export const SHOPS = `
trader joe's = tj's, whole foods, costco, kirkland, walmart, great value, target, kroger, safeway,
publix, wegmans, heb, aldi, lidl, tesco, sainsbury's, asda, morrisons, waitrose, m and s,
marks and spencer, co-op, woolworths, coles, ikea, 7-eleven, wawa, doordash, uber eats, grubhub,
deliveroo, hello fresh, hellofresh, blue apron, gousto, quaker, kellogg's, general mills, nestle,
kraft, heinz, campbell's, progresso, knorr, hellmann's, hidden valley, newman's own, amy's, annie's,
bob's red mill, dave's killer, sara lee, pepperidge farm, nabisco, mcvitie's, warburtons, hovis,
kingsmill, pillsbury, betty crocker, kodiak, barilla, banza, uncle ben's, old el paso, goya,
del monte, dole, green giant, birds eye, tyson, perdue, oscar mayer, hormel, jimmy dean,
boar's head, hillshire farm, applegate, starkist, morningstar, gardein, smucker's, justin's, sabra,
sargento, tillamook, land o lakes, silk, califia, blue diamond, almond breeze, keurig, lipton,
twinings, tetley, tazo, ocean spray, welch's, planters, optimum nutrition, myprotein, orgain, amul,
aunt jemima, nature's own, light and fit, mrs butterworth's, log cabin, wonder, mission, arnold,
oroweat, organic valley, stonyfield, horizon, daisy, breakstone's, ore-ida, hunt's, prego, classico,
bush's, kikkoman, frank's, french's, ken's, wish-bone, johnsonville, butterball, jennie-o,
bumble bee, keebler, entenmann's, hostess, snyder's, orville redenbacher's, maxwell house,
international delight, poland spring, mott's, sun-maid, nature's path, cascadian farm, kodiak cakes,
nissin, nongshim, bibigo, ball park, hebrew national, nathan's, foster farms, bob evans, bertolli,
rao's, near east, zatarain's, idahoan, libby's, mccormick, crisco, blue bell, edy's, dreyer's,
turkey hill, cabot, noosa, wallaby, so delicious, kite hill, violife, daiya, schar, udi's, stacy's,
utz, herr's, cape cod, tyrrells, mccain, aunt bessie's, mr kipling, cathedral city, yeo valley,
arla, robinsons, schweppes, pure leaf, arizona, bolthouse, celestial seasonings, bigelow, lavazza,
arnott's, chicken of the sea, peter pan, nature's bakery, simple truth, gorton's
`;

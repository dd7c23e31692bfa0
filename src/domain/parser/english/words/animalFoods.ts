export const MEAT = `
meat, red meat, deli meat, lunch meat, cold cut, beef, ground beef, minced beef, mince, roast beef,
corned beef, steak, sirloin steak = sirloin, ribeye steak = ribeye = rib eye steak, t-bone steak,
flank steak, skirt steak, rump steak, strip steak, filet mignon, brisket, short rib, prime rib,
oxtail, veal, wagyu, tri-tip, pastrami, bresaola, biltong, jerky, beef jerky, pork, ground pork,
pork chop, pork belly, pork loin, pork shoulder, pork tenderloin, pulled pork, roast pork, rib,
spare rib, baby back rib, ham, parma ham, serrano ham, gammon, bacon, back bacon, streaky bacon,
turkey bacon, bacon bit, lardon, pancetta, guanciale, prosciutto, jamon, speck, salami, pepperoni,
chorizo, mortadella, bologna, capicola, soppressata, nduja, sausage, breakfast sausage,
summer sausage, chipolata, bratwurst = brat, kielbasa, andouille, frankfurter, wiener, merguez,
saveloy, liverwurst, black pudding, haggis, spam, scrapple, pate, terrine, foie gras, lamb,
ground lamb, lamb chop, roast lamb, mutton, goat, venison, bison, elk, boar, rabbit, kangaroo,
chicken = chicken meat, chicken breast, chicken thigh, chicken wing, chicken leg, chicken drumstick,
chicken tender = chicken tenders = tenders, chicken strip, chicken nugget, roast chicken,
rotisserie chicken, fried chicken, ground chicken, turkey, ground turkey, turkey breast,
roast turkey, duck, goose, quail, pheasant, poultry, liver, kidney, tripe, tongue, gizzard, offal,
bone marrow, meatball, patty, nugget, cutlet, chop, breast, thigh, wing, hot wing, drumstick, loin,
tenderloin, shank, carnitas, carne asada, barbacoa, al pastor, char siu, charcuterie,
buffalo chicken, bbq chicken, turkey leg, duck leg, frog leg, leg of lamb, chicken feet,
chicken apple sausage, canadian bacon, ham hock, pork butt, chuck roast, new york strip = ny strip,
porterhouse, cornish hen = cornish game hen, guinea fowl, partridge, sweetbread, chitlins, boudin,
longganisa, sucuk, lap cheong, chashu, vienna sausage, black forest ham, honey ham,
burger patty = hamburger patty, beef brisket, beef sirloin, pork carnitas, turkey pepperoni,
turkey ham, beef frank, beef salami, beef tip, beef cheek, beef chuck, cube steak, round steak,
lamb leg, lamb neck, lamb shoulder, pig ear, pig feet, horse meat, turkey meatball, turkey sausage,
chicken sausage, pork sausage, ground chuck, ground round, top round, bottom round, eye of round,
london broil, stew meat, game meat, luncheon meat, blood sausage, head cheese, turkey dog,
chicken mayo
`;

export const SEAFOOD = `
fish, white fish, seafood, shellfish, salmon = salmon fish, smoked salmon, lox, gravlax,
tuna = tuna in water = tuna fish, ahi tuna = ahi, albacore tuna = albacore, cod = cod fish, haddock,
hake, pollock, plaice, sole, flounder, halibut, turbot, tilapia = tilapia fish, basa, catfish,
trout, rainbow trout, arctic char, bass, sea bass, bream, sea bream, snapper, grouper, mahi mahi,
swordfish, monkfish, barramundi, yellowtail, hamachi, mackerel, sardine, pilchard, anchovy, herring,
kipper, whitebait, whiting, carp, perch, pike, walleye, pomfret, eel, unagi, shrimp, prawn,
king prawn, tiger prawn, scampi, langoustine, crab, crab leg, crab stick, imitation crab, surimi,
lobster, crayfish, crawfish, clam, mussel, oyster, scallop, cockle, whelk, abalone, squid, calamari,
octopus, cuttlefish, sea urchin, roe, caviar, escargot, snail, fish finger, fish stick, fish cake,
crab cake, tuna mayo, king crab, snow crab, soft shell crab, fish head, lemon sole, orange roughy,
rockfish, sea cucumber, popcorn shrimp, prawn mayo
`;

export const EGGS = `
egg, egg white, egg yolk = yolk, scrambled egg, fried egg, poached egg, deviled egg = devilled egg,
boiled egg = hard-boiled egg = hardboiled egg = soft-boiled egg, scotch egg, quail egg, duck egg,
century egg, egg substitute, egg beater, egg mayo, egg muffin, scrambled egg white, fried egg white,
boiled egg white = hard-boiled egg white
`;

export const CHEESES = `
cheese, cheddar = cheddar cheese, mozzarella = mozzarella cheese, feta = feta cheese,
parmesan = parmesan cheese = parmigiano reggiano, brie, gouda, ricotta, provolone, halloumi,
camembert, edam, gruyere, emmental, swiss cheese, american cheese, blue cheese = bleu cheese,
stilton, gorgonzola, roquefort, goat cheese, chevre, cream cheese,
cottage cheese = small curd cottage cheese = large curd cottage cheese, string cheese,
cheese stick = mozzarella cheese stick, cheese curd, mascarpone, burrata, bocconcini, pecorino,
romano, asiago, grana padano, manchego, comte, havarti, muenster, colby, colby jack, monterey jack,
pepper jack, jack cheese, fontina, taleggio, jarlsberg, red leicester, wensleydale, paneer, queso,
queso fresco, cotija, quark, labneh, soft cheese, nacho cheese, babybel, boursin, laughing cow,
velveeta, dairylea, soy cheese, cashew cheese, whole milk mozzarella, whole milk ricotta,
farmer cheese, pimento cheese, processed cheese, kraft singles
`;

export const DAIRY = `
dairy, butter, ghee, margarine, lard, cream, sour cream = soured cream, whipped cream = whip cream,
heavy cream, whipping cream, double cream, single cream, clotted cream, creme fraiche, crema,
half and half, creamer, coffee creamer, buttermilk, condensed milk, evaporated milk, milk powder,
yogurt, greek yogurt, soy yogurt, coconut yogurt, skyr, curd, dahi, fromage frais, coconut cream,
cool whip, foam, cold foam, lactose, whole milk yogurt, whole milk greek yogurt, almond milk yogurt,
oat milk yogurt, coconut milk yogurt, oat milk creamer, almond milk creamer,
i can't believe it's not butter, coffee yogurt, goat milk yogurt, butter substitute
`;

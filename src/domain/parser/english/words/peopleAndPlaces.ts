export const PEOPLE = `
he, she, they, everyone else, someone, somebody, nobody, no one, mom, mum, mommy, mummy, mama,
mother, dad, daddy, papa, father, grandma, grandmother, granny, gran, nan, nana, grandpa, grandad,
granddad, grandfather, grandparent, sister, sis, brother, bro, sibling, aunt, auntie, aunty, uncle,
cousin, niece, nephew, son, daughter, child, toddler, wife, husband, hubby, spouse, partner,
boyfriend, girlfriend, my gf, fiance, fiancee, in-law, relative, bestie, buddy, pal, mate, roommate,
roomie, flatmate, housemate, neighbor, neighbour, colleague, coworker, co-worker, boss, manager,
client, customer, classmate, teacher, student, host, doctor, dentist, nurse, dietitian, waiter,
waitress, chef, barista, guy, girl, boy, lad, man, men, woman, women, lady, dog, cat, nonna, abuela,
oma, opa, grandson, granddaughter, grandkid, stepdad, stepmom, mil, kiddo, teen, twin, nanny,
landlord, nutritionist, therapist, doc, trainer, coach, the others, bartender, butcher, cashier,
companion, employee, employer, gal, grandchild, grandchildren, intern, professor, supervisor,
teammate, teenager, actor, agent, artist, athlete, author, bachelor, bride, captain, citizen, clerk,
counselor, director, eldest, engineer, gentleman, groom, infant, instructor, kitten, lawyer,
mechanic, member, mentor, musician, newborn, opponent, organizer, passenger, pastor, patient, pet,
physio, pilot, plumber, priest, puppy, referee, resident, soldier, surgeon, sweetheart, tourist,
tutor, vet, veteran, volunteer, widow
`;

/** Whoever cooks for these most likely eats with them. */
export const COMPANY = `
everyone, everybody, people, family, fam, kid, children, parent, friend, guest, team, crew, gang,
folk
`;

/** Common first names, which dictation and hurried typing leave without a capital. */
export const FIRST_NAMES = `
aaron, abby, abigail, adam, adrian, ahmed, aidan, aisha, alan, alex, ali, alice, alison, amanda,
amber, amelia, amir, amit, amy, ana, andrew, andy, angela, anita, ann, anna, anne, anthony, arjun,
ashley, ava, barbara, barry, becky, bella, ben, beth, betty, bill, bob, brad, brandon, brenda,
brian, bruce, caitlin, callum, cameron, carl, carla, carlos, carmen, carol, caroline, catherine,
cathy, chad, charles, charlie, charlotte, chen, chloe, chris, christine, cindy, claire, clara,
colin, connor, craig, dan, dana, daniel, danny, darren, dave, david, dean, deb, debbie, deepak,
derek, diana, diane, diego, dom, donna, doug, dylan, ed, eddie, eleanor, elena, elizabeth, ella,
ellen, ellie, emily, emma, eric, erin, ethan, eva, evan, fatima, fiona, frances, fred, freya, gabe,
gail, gary, gavin, gemma, george, gina, gordon, grace, graham, greg, hannah, harry, hassan, heather,
helen, henry, holly, hugo, ian, imran, irene, isaac, isabel, ivan, jack, jackie, jacob, jake, james,
jamie, jane, janet, jason, javier, jeff, jen, jenna, jennifer, jenny, jeremy, jerry, jess, jesse,
jessica, jill, jim, jimmy, jo, joan, joanna, joe, joel, john, jon, jonathan, jordan, jose, joseph,
josh, joyce, juan, judy, julia, julie, justine, karen, kat, kate, kathy, katie, kayla, keith, kelly,
ken, kevin, kieran, kim, kristen, kyle, larry, laura, lauren, leah, lee, leila, lena, leo, lewis,
liam, lily, linda, lindsay, lisa, liz, logan, lori, louise, lucas, lucy, luis, luke, lynn, maddie,
maggie, mandy, marco, marcus, margaret, maria, marie, mark, marta, martin, mary, mason, matt,
matthew, max, maya, meg, megan, mei, mel, melissa, mia, michael, michelle, miguel, mike, minji,
mohammed, molly, monica, morgan, nadia, nancy, naomi, natalie, nate, nathan, neil, niamh, nick,
nicole, nina, noah, nora, olga, oliver, olivia, ollie, omar, oscar, owen, pablo, pam, patrick, paul,
paula, pedro, pete, peter, phil, phoebe, pooja, priya, priyanka, rachel, rahul, raj, ravi, ray,
rebecca, richard, rick, rita, rob, robert, robin, roger, rohan, ron, rosa, rosie, ross, roy, ruth,
ryan, sally, sam, samantha, sandra, sanjay, sara, sarah, scott, sean, shane, shannon, sharon,
sheila, simon, siobhan, sofia, sophia, sophie, stacey, steph, stephanie, stephen, steve, steven,
stuart, sue, susan, tara, taylor, ted, terry, tess, theo, thomas, tim, tina, toby, todd, tom, tony,
tracy, travis, trevor, tyler, vanessa, vicky, victor, wayne, wei, william, yasmin, yuki, yusuf,
zach, zoe
`;

/** A food just before one of these names a place, a thing or an occasion: "the pizza place". */
export const VENUES = `
place, shop, store, restaurant, cafe, diner, bistro, bakery, pizzeria, pub, joint, stand, stall,
truck, van, cart, market, house, factory, parlor, parlour, counter, aisle, buffet, canteen,
cafeteria, festival, machine, maker, cooker, grinder, allergy, intolerance, sushi bar, wine bar,
juice bar, coffee bar, cocktail bar, tapas bar, noodle bar, hotel bar, sports bar, coffee table,
food court, spot, break, intolerant, sensitivity, sweats, coma, cookbook, bazaar, boutique, dhaba,
hut, patisserie, shack
`;

export const CITIES_AND_COUNTRIES = `
america, usa, uk, canada, mexico, europe, england, scotland, ireland, france, germany, italy, spain,
greece, india, china, japan, korea, thailand, vietnam, australia, florida, texas, hawaii, london,
paris, rome, berlin, dublin, seoul, tokyo, sydney, toronto, nyc, brooklyn, boston, chicago, seattle,
vegas
`;

/** Places that are a food in any other position. */
export const OUTINGS = `
at chipotle, from chipotle, went to chipotle, at cava, from cava, at the bar, in the bar,
to the bar, to a bar
`;

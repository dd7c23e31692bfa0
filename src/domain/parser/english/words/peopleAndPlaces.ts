export const PEOPLE = `
he, she, they, everyone, everybody, everyone else, someone, somebody, nobody, no one, people, mom,
mum, mommy, mummy, mama, mother, dad, daddy, papa, father, parent, grandma, grandmother, granny,
gran, nan, nana, grandpa, grandad, granddad, grandfather, grandparent, sister, sis, brother, bro,
sibling, aunt, auntie, aunty, uncle, cousin, niece, nephew, son, daughter, kid, child, children,
toddler, wife, husband, hubby, spouse, partner, boyfriend, girlfriend, my gf, fiance, fiancee,
in-law, family, relative, friend, bestie, buddy, pal, mate, roommate, roomie, flatmate, housemate,
neighbor, neighbour, colleague, coworker, co-worker, boss, manager, client, customer, team,
classmate, teacher, student, guest, host, doctor, dentist, nurse, dietitian, waiter, waitress, chef,
barista, guy, girl, boy, lad, man, men, woman, women, lady, folk, dog, cat
`;

/** Common first names, which dictation and hurried typing leave without a capital. */
export const FIRST_NAMES = `
aaron, abby, adam, ahmed, aisha, alan, alex, ali, alice, alison, amanda, amber, amelia, amit, ana,
andrew, andy, angela, anita, anna, anne, anthony, arjun, ashley, ava, barbara, becky, ben, beth,
bill, bob, brad, brandon, brenda, brian, carl, carlos, carol, caroline, catherine, charles, charlie,
charlotte, chloe, chris, christine, cindy, claire, colin, connor, craig, dan, daniel, danny, dave,
david, dean, debbie, diana, diane, donna, dylan, ed, elena, elizabeth, ella, ellie, emily, emma,
eric, erin, ethan, eva, fatima, fiona, fred, gary, gemma, george, grace, greg, hannah, harry,
heather, helen, henry, holly, ian, isaac, isabel, jack, jacob, jake, james, jamie, jane, janet,
jason, jeff, jen, jennifer, jenny, jeremy, jess, jessica, jill, jim, jimmy, jo, joan, joanna, joe,
john, jon, jonathan, jordan, jose, joseph, josh, juan, judy, julia, julie, justine, karen, kate,
kathy, katie, keith, kelly, ken, kevin, kim, kyle, laura, lauren, leah, lee, leo, lewis, liam, lily,
linda, lisa, liz, louise, lucas, lucy, luke, marco, marcus, margaret, maria, marie, mark, martin,
mary, matt, matthew, max, maya, megan, melissa, mia, michael, michelle, mike, minji, mohammed,
molly, monica, nancy, natalie, nathan, neil, nick, nicole, nina, noah, oliver, olivia, omar, owen,
pam, patrick, paul, paula, pedro, pete, peter, phil, priya, rachel, rahul, raj, ray, rebecca,
richard, rick, rob, robert, ron, ross, ruth, ryan, sally, sam, samantha, sandra, sara, sarah, scott,
sean, sharon, simon, sofia, sophia, sophie, stephanie, stephen, steve, steven, sue, susan, ted,
tess, thomas, tim, tina, toby, todd, tom, tony, tracy, tyler, vanessa, vicky, victor, wei, william,
yuki, zach, zoe
`;

/** A food just before one of these names a place, a thing or an occasion: "the pizza place". */
export const VENUES = `
place, shop, store, restaurant, cafe, diner, bistro, bakery, pizzeria, pub, joint, stand, stall,
truck, van, cart, market, house, factory, parlor, parlour, counter, aisle, buffet, canteen,
cafeteria, festival, machine, maker, cooker, grinder, allergy, intolerance, sushi bar, wine bar,
juice bar, coffee bar, cocktail bar, tapas bar, noodle bar, hotel bar, sports bar, coffee table,
food court, spot, break, intolerant, sensitivity, sweats, coma, cookbook
`;

/** Places that are a food in any other position. */
export const OUTINGS = `
at chipotle, from chipotle, went to chipotle, at cava, from cava, at the bar, in the bar,
to the bar, to a bar
`;

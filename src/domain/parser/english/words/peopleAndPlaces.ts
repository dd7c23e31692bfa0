export const PEOPLE = `
he, she, they, everyone, everybody, everyone else, someone, somebody, nobody, no one, people, mom, mum,
mommy, mummy, mama, mother, dad, daddy, papa, father, parent, grandma, grandmother, granny, gran, nan,
nana, grandpa, grandad, granddad, grandfather, grandparent, sister, sis, brother, bro, sibling, aunt,
auntie, aunty, uncle, cousin, niece, nephew, son, daughter, kid, child, children, toddler, wife, husband,
hubby, spouse, partner, boyfriend, girlfriend, my gf, fiance, fiancee, in-law, family, relative, friend,
bestie, buddy, pal, mate, roommate, roomie, flatmate, housemate, neighbor, neighbour, colleague, coworker,
co-worker, boss, manager, client, customer, team, classmate, teacher, student, guest, host, doctor,
dentist, nurse, dietitian, waiter, waitress, chef, barista, guy, girl, boy, lad, man, men, woman, women,
lady, folk, dog, cat
`;

/** Common first names, which dictation and hurried typing leave without a capital. */
export const FIRST_NAMES = `
aaron, adam, alex, ali, alice, amanda, andrew, andy, anna, anne, ashley, becky, ben, beth, bill, bob,
brian, carlos, charlie, chloe, chris, claire, dan, daniel, dave, david, ed, ella, emily, emma, eric,
ethan, george, grace, hannah, harry, helen, henry, ian, jack, jake, james, jamie, jane, jason, jeff, jen,
jenny, jess, jessica, jim, joe, john, jon, josh, julia, julie, karen, kate, katie, kelly, kevin, kim,
laura, lauren, lee, leo, liam, lily, linda, lisa, liz, lucy, luke, maria, mark, mary, matt, max, maya,
megan, mia, michael, michelle, mike, nick, nina, noah, oliver, olivia, omar, paul, pete, peter, priya,
rachel, raj, rebecca, rob, ryan, sam, sara, sarah, scott, sean, simon, sophie, steve, sue, susan, tim,
tom, tony, zoe
`;

/** A food just before one of these names a place, a thing or an occasion: "the pizza place". */
export const VENUES = `
place, shop, store, restaurant, cafe, diner, bistro, bakery, pizzeria, pub, joint, stand, stall, truck,
van, cart, market, house, factory, parlor, parlour, counter, aisle, buffet, canteen, cafeteria, festival,
machine, maker, cooker, grinder, allergy, intolerance, sushi bar, wine bar, juice bar,
coffee bar, cocktail bar, tapas bar, noodle bar, hotel bar, sports bar, coffee table, food court
`;

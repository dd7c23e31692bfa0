// A word in no list is taken for a dish, so ordinary English has to be listed. Plurals and forms
// in -ed, -ing, -ly, -er, -est, -ish, -ful and -y follow from the plain word.

export const SMALL_WORDS = `
it, it's, its, itself, you, you're, you've, yourself, him, himself, herself, them, themselves, mine,
yours, hers, ours, he's, she's, they're, they've, they'd, we're, we'll, that's, there, here, who, whom,
whose, what, whatever, which, whichever, where, wherever, whenever, why, how, is, are, was, were, being,
do, does, did, done, doing, will, would, shall, should, could, might, must, ought, shouldn't, aren't,
ain't, let, if, unless, whether, than, as, like, such, too, also, just, only, still, already, again,
once, twice, thrice, always, often, sometimes, seldom, soon, now, nowadays, early, late, last, next, first,
final, maybe, perhaps, probably, possibly, almost, quite, rather, somewhat, somehow, anyway, otherwise,
therefore, thus, hence, meanwhile, besides, despite, whilst, till, up, down, out, off, away, back, along,
across, through, throughout, thru, toward, above, below, beneath, underneath, behind, beside, between,
among, against, within, upon, atop, beyond, past, per, apart, aside, ahead, together, alone, else, every,
everything, something, anything, nothing, none, anyone, anybody, somewhere, anywhere, everywhere, nowhere,
anymore, own, same, least, well, overall, altogether, indeed, prior, due, beforehand, kind, sort, thing,
stuff, way, top, bottom, middle, on top, to go, to taste, at least, at all, at first, at last, at once,
optional, non, semi, post, re, de, la, le, el, al, au, du, di, con, en, et
`;

export const VERBS = `
accept, accompany, afford, agree, allow, analyze, analyse, answer, appear, arrange, arrive, ask, assemble,
assume, attend, balance, beat, become, became, begin, began, begun, believe, binge, blame, boil, book,
break, broke, broken, brew, brush, build, built, burn, calculate, call, cancel, care, carry, catch, caught,
cause, cave, celebrate, change, charge, chat, cheat, check, chew, chill, chosen, chuck, clean, clear, climb,
close, coat, collect, combine, come, came, compare, complete, comprise, confirm, consider, consist,
contain, continue, cool, correct, cost, cover, crack, crash, create, cry, cycle, dance, deal, decide,
delete, deliver, depend, describe, deserve, die, dig, dine, dipped, dipping, disagree, disappoint, divide,
drain, drench, dress, drive, drove, drown, dump, dunk, dust, earn, edit, end, enjoy, enter, equal,
estimate, exercise, expect, expire, explain, fail, fast, feature, feed, fed, feel, felt, fell, fetch,
figure, fill, find, found, finish, fit, fix, fly, flew, fold, follow, force, forget, forgotten, freeze,
fuel, gain, garnished, given, go, goes, going, gone, went, gobble, graze, grill, grow, grew, grown, guess,
hang, hung, happen, hate, hear, heard, heat, help, hike, hit, hope, hurry, hydrate, imagine, improve,
increase, indulge, invite, involve, jog, join, jump, keep, kept, kick, kill, know, knew, known, land,
laugh, lay, laid, lead, led, learn, leave, left, lick, lie, lift, limit, list, listen, live, look, lose,
lost, love, matter, mean, meant, measure, meet, met, mention, mess, mind, miss, move, munch, nap, need,
notice, offer, open, opt, overate, overeat, overdid, overdo, overslept, pass, pay, paid, pick, plan, play,
popped, pour, practice, prefer, preheat, prep, press, pretend, promise, provide, pull, purchase, push,
reach, react, read, realize, realise, recall, receive, reckon, recommend, record, recover, reduce, refresh,
regret, reheat, relax, remain, remember, remind, repeat, replace, report, require, resist, return, ride,
rode, rinse, rolled, rub, ruin, run, ran, rush, sample, satisfy, save, say, said, scarf, season, see, saw,
seen, seem, sell, sold, send, set, settle, share, show, shower, simmer, sit, sleep, slept, slather, smell,
smoke, smother, sneak, snuck, soak, sound, speak, spend, spent, spill, splurge, spoil, sprinkle, start,
stay, steal, stole, steam, steep, step, stir, stood, stop, struggle, stuck, study, suffer, suggest, suppose,
surprise, survive, suspect, swallow, swear, sweat, swim, swam, swing, swung, switch, talk, teach, tell,
told, tempt, tend, text, think, thought, throw, threw, thrown, tolerate, toss, track, train, travel, tuck,
turn, understand, update, visit, wait, wake, woke, woken, walk, wash, waste, watch, wear, weigh, whip,
whisk, win, won, wonder, work, worry, wound, wrapped, write, wrote, written
`;

export const NOUNS = `
accident, account, address, advice, age, air, airline, airplane, airport, apartment, area, attempt,
average, backyard, balcony, band, bank, baseball, basketball, bath, beach, bed, bedroom, bench, bike, bin,
blender, board, boat, bonus, boost, brain, budget, building, bus, business, cabin, camp, campus, car, card,
case, center, centre, chain, chair, challenge, chance, choice, chopstick, church, cinema, city, class,
clinic, club, college, color, colour, comfort, commute, company, concert, content, control, corner, couch,
country, court, crockpot, crock, crowd, cruise, cuisine, cupboard, data, deck, degree, deli, delivery,
desk, detail, dollar, door, dorm, dose, downtown, downstairs, drawer, dream, edge, effect, effort, email,
errand, event, exam, example, excuse, fact, fair, fan, farm, farmer, fault, field, film, fire, flat,
flight, floor, foil, football, fork, form, freezer, fridge, front, fryer, fun, funeral, game, garage,
garden, gift, goal, golf, grocery, group, guilt, gym, habit, hall, heaven, hill, home, homework, hospital,
hotel, idea, info, internet, interview, island, issue, job, journey, kettle, kitchen, kit, knife, lab,
label, lake, laptop, lecture, lesson, library, life, line, lobby, loss, lounge, luck, lunchbox, mall,
match, method, mile, km, mistake, money, mountain, movie, museum, music, name, nature, netflix, news,
number, office, online, palm, pantry, paper, park, part, party, patio, person, phone, plane, plant,
plastic, pleasure, pool, porch, power, present, pressure, price, problem, process, product, program,
project, range, reason, refrigerator, result, reward, river, road, room, routine, rule, sale, saucepan,
scale, schedule, school, scratch, sea, seat, service, shape, shelf, shift, shopping, skillet, soccer, sofa,
source, space, sport, spot, stadium, staff, staple, star, state, station, story, stove, stovetop, street,
supermarket, system, table, tap, taxi, telly, tennis, terrace, texture, theater, theatre, tip, toaster,
town, traffic, trail, trash, trip, trouble, tupperware, tv, uni, upstairs, value, vending, vendor, video,
view, village, visitor, weather, website, window, wok, word, workout, world, yard, yoga, pilates, zoo, zoom
`;

export const ADJECTIVES = `
absolute, accurate, actual, additional, afraid, angry, apparent, ashamed, asleep, awake, aware, bad, worse,
worst, bare, better, bright, busy, calm, careful, casual, certain, common, constant, convenient, cosy, cozy,
crazy, current, cute, dead, deep, definite, different, difficult, direct, dirty, dull, easy, empty,
especially, exact, excess, excited, extreme, fake, far, fine, former, frequent, funny, further, general,
gentle, glad, guilty, happy, high, ideal, immediate, important, individual, initial, insane, intense,
interesting, intermittent, junk, lazy, long, loose, loud, low, lucky, mad, major, massively, minimal, minor,
moderate, modest, multiple, nearby, nearly, necessary, odd, okayish, particular, partial, personal, poor,
popular, previous, proud, public, quiet, random, ready, recent, remote, right, rough, safe, separate,
severe, short, silly, similar, simply, slight, slow, solid, solo, spare, specific, straight, strange,
strict, stupid, sudden, sure, tender, terribly, incredibly, tight, tough, true, truly, unfortunate,
unsure, unusual, weird, welcome, wet, wide, worth, wrong, young
`;

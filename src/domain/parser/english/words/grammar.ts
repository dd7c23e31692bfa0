export const AND = `and, +, plus, as well as`;

export const OR = `or, nor, /, and/or`;

export const WITH = `
with, w, w/, wth, wit, wiht, along with, together with, alongside, topped with, served with,
filled with, stuffed with, made with, made of, made from, mixed with, covered in, smothered in,
dipped in, cooked in, fried in, fried with, spread with, spread on, seasoned with, spiced with,
flavored with, sweetened with, on top of, containing, including, consisting of, accompanied by,
incl
`;

/** Signs that separate a list as a comma does. */
export const LIST_MARKS = `•, ·, *, |, >, →, ▪, ◦, ‣, ●, 、, \\, followed by`;

/** Signs that set a remark or a label apart. */
export const BRACKETS = `(, ), [, ], {, }, :, –, —, −`;

/** What ends a clause, and with it the reach of a "no". */
export const STOPS = `
., !, ?, ;, 。, but, so, then, because, cos, coz, cuz, although, though, however, while, whereas,
instead, afterwards, later, until, when, since
`;

/** What follows these is a place, even if it is named after a food. */
export const AT = `at, @, went to, go to, stopped by, stopped at, trip to, walked to, drove to`;

/** An unknown word after these is a place or a verb. */
export const FROM = `from, to, near, via, outside, by`;

/** An unknown word after these is a place or a person if it has a capital. */
export const IN = `in, on, for, into, onto, inside, over, under, during, after, before`;

export const SELF = `i, i'm, i've, i'd, i'll, we, we've, we'd, me, us, myself, ourselves`;

export const EATING = `
eat, ate, eaten, eating, have, had, has, having, drink a, drink some, drank, drunk, drinking,
to drink, order, ordered, ordering, get, got, gotten, getting, take, took, taken, taking, try,
tried, trying, consume, consumed, grab, grabbed, touch, touched, chose, choose, went for, went with,
opted for, settled for, snacked on, snacking on, munched on, nibbled, nibbled on, picked at, sipped,
devoured, scoffed, downed, chugged, demolished, inhaled, polished off, wolfed down
`;

export const SERVING = `
make, made, making, cook, cooking, bring, brought, buy, bought, give, gave, serve, served, add,
added, adding, put, use, used, using, prepare, prepared, include, included, pack, packed, sent,
treated
`;

export const DETERMINERS = `
a, an, the, my, our, your, his, her, their, this, that, these, those, some, any, another, either,
teh
`;

/** Words that change nothing around them, not even the reach of a "no". */
export const ASIDES = `
of, um, umm, uh, uhh, er, erm, hmm, ah, oh, actually, even, ever, really, basically, literally,
honestly, usual, normal, yet, end up, ended up, manage, able, be, been, bother, bother with, other
`;

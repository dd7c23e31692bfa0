/** The food after these was not eaten. */
export const WITHOUT = `
no, without, w/o, w/out, with out, wo, witout, sans, minus, hold, held, skip, skipped, skipping,
instead of, in place of, in lieu of, rather than, as opposed to, except, except for, apart from,
excluding, all but, everything but, leave out the, left the, leaving out, remove, omit, avoid,
avoided, avoiding, cut out, cutting out, gave up, giving up, quit, stayed off, staying off,
stayed away from, staying away from, passed on, said no to, turned down, resisted, ran out of,
run out of, were out of, was out of, we're out of, i'm out of, forgot, forgot about, swapped,
swapped out, swap, switched from, replaced, traded, ditched, neither, none of, zero, free of,
free from, allergic to, intolerant to, threw away the, threw out the, gave away the, no more,
stopped eating, stopped drinking, substitute for, replacement for, alternative to, ❌, 🚫,
i passed on, i said no to, said no thanks to, dropped my, i'm off, am off, been off,
cutting back on, cutting down on, nix, nixed, no fat-free
`;

/** The food after these was not eaten, if no other verb comes between: "didn't have the soup". */
export const NOT = `
not, never, didn't, don't, doesn't, haven't, hadn't, hasn't, couldn't, can't, cannot, won't,
wouldn't, wasn't, weren't, isn't, didn't feel like, did not feel like, don't feel like,
couldn't face, couldn't stomach, not in the mood for, decided against
`;

/** The rest of the clause is about food that was only thought of. */
export const WISHES = `
wanted, want, wanna, craving, craved, crave, fancied, wish, wish i had, wish i'd had, wish i could,
dreaming of, thought about, thinking about, thinking of, considered, tempted by, tempted to,
planning, plan to, planned to, planned on, meant to, supposed to, hoping for, almost had,
almost ate, almost got, almost ordered, nearly had, nearly ate, nearly got, nearly ordered,
should have, should've, could have, could've, would have, would've, would love, tasted like,
tastes like, smelled like, looked like, looks like, was going to, were going to, was gonna,
tomorrow, next time, need to buy, shopping list, would kill for, could murder, i miss, used to
`;

/** The food before these was not eaten: "got fries but didn't eat them". */
export const LEFT_OUT = `
not eaten, sold out, : none, (none), (skipped), didn't eat it, didn't eat them, didn't drink it,
didn't touch it, didn't touch them, didn't have it, did not eat it, did not eat them,
did not drink it, never ate it, never drank it, couldn't eat it, couldn't drink it,
forgot to eat it, forgot to drink it, threw it away, threw it out, threw them away, gave it away,
binned it, i said no, i passed, turned it down, for tomorrow, for later, didn't touch mine,
skipped it
`;

/** Phrases that look like the ones above, though the food was eaten. */
export const STILL_EATEN = `
not much, not many, not a lot of, not too much, not too many, not enough, not only, not just,
not quite, not all, not sure, nothing but, nothing except, nothing apart from, anything except,
anything but, no idea, want to log, want to add, want to record, want to track, wanted to log,
didn't eat much, didn't have much, didn't eat all, shouldn't have, should not have, never again,
oh no, never had such, couldn't resist, could not resist, can't resist, can't beat,
couldn't say no to, couldn't avoid, didn't skip, can't live without, can't go without
`;

/** The rest of the clause is not this meal, if the text goes on to say what today was. */
export const HABITS = `
usually, normally, typically, generally
`;

export const SUBSTITUTES = `
substitute, substituted, substituting, subbed
`;

/** The food after these replaces the one before: "tea, no wait, coffee". */
export const CORRECTIONS = `
no wait, wait no, i mean, i meant, no sorry, actually no, no actually, scratch that, or rather,
correction
`;

/** These go on either side of the food: "removed the onions", "onions removed". */
export const REMOVED = `
removed, omitted, left out, left off, picked out, picked off, took out, took off, taken out,
taken off, scraped off, declined, refused, untouched, uneaten
`;

/** The food after these was not eaten. */
export const WITHOUT = `
no, without, w/o, w/out, with out, wo, witout, sans, minus, hold, held, skip, skipped, skipping,
instead of, in place of, in lieu of, rather than, as opposed to, except, except for, apart from,
excluding, all but, everything but, leave out the, left the, leaving out, remove, omit, avoid,
avoided, avoiding, cut out, cutting out, gave up, giving up, quit, stayed off, staying off,
stayed away from, staying away from, passed on, said no to, turned down, ran out of, run out of,
were out of, was out of, we're out of, i'm out of, forgot, forgot about, swapped, swapped out, swap,
switched from, replaced, traded, ditched, neither, none of, zero, free of, free from, allergic to,
intolerant to, gave away the, no more, stopped eating, stopped drinking, substitute for,
replacement for, alternative to, ❌, 🚫, i passed on, i said no to, said no thanks to, dropped my,
i'm off, am off, been off, cutting back on, cutting down on, nix, nixed, stay away from, stay off,
keeping off, steer clear of, steered clear of, steering clear of, laying off, still off, ditching,
quitting, eliminate, eliminated, eliminating, excluded, abstained from, abstaining from, spilled my,
spilt my, stole my, too full for, gave the dog, fed the dog, fed the cat, fed the baby,
fed the kids, gave the kids, threw away, threw out, swapping, replacing, but said no to,
but passed on, needs
`;

/** The food after these was not eaten, if no other verb comes between: "didn't have the soup". */
export const NOT = `
not, never, didn't, don't, doesn't, haven't, hadn't, hasn't, couldn't, can't, cannot, won't,
wouldn't, wasn't, weren't, isn't, didn't feel like, did not feel like, don't feel like,
couldn't face, couldn't stomach, not in the mood for, decided against, don't like, can't stand,
can't tolerate, cannot tolerate, can't stomach, can't handle, can't do, can't face, couldn't find,
not allowed, didn't fancy, didn't need, don't do
`;

/** The rest of the clause is about food that was only thought of. */
export const WISHES = `
wanted, want, wanna, craving, craved, crave, fancied, wish, wish i had, wish i'd had, wish i could,
dreaming of, thought about, thinking about, thinking of, considered, tempted by, tempted to,
planning, plan to, planned to, planned on, meant to, supposed to, hoping for, almost had,
almost ate, almost got, almost ordered, nearly had, nearly ate, nearly got, nearly ordered,
should have, should've, could have, could've, would have, would've, would love, tasted like,
tastes like, smelled like, looked like, looks like, was going to, were going to, was gonna,
tomorrow, next time, shopping list, would kill for, could murder, i miss, used to, was offered,
were offered, offered me, too tired to, too lazy to, no time to, grocery list, dying for, dreamt of,
dreamt about, looking forward to, tempted, wanting, next week, says try, said to try, says to try,
told me to try, recommends, suggests, need
`;

/** The food before these was not eaten: "got fries but threw them away". */
export const LEFT_OUT = `
not eaten, sold out, : none, (none), (skipped), forgot to eat it, forgot to drink it, threw it away,
threw it out, threw them away, gave it away, binned it, i said no, i passed, turned it down,
for tomorrow, for later, skipped it, threw them out, gave them away, binned them, skipped them,
sent it back, picked them off, picked them out, picked it off, picked it out, took them off,
took it off, but said no, but passed, but left it, but left them, for the freezer, for next week
`;

/** Phrases that look like the ones above, though the food was eaten. */
export const STILL_EATEN = `
not much, not many, not a lot of, not too much, not too many, not enough, not only, not just,
not quite, not all, not sure, nothing but, nothing except, nothing apart from, anything except,
anything but, no idea, want to log, want to add, want to record, want to track, wanted to log,
didn't eat much, didn't have much, didn't eat all, shouldn't have, should not have, never again,
oh no, never had such, couldn't resist, could not resist, can't resist, can't beat,
couldn't say no to, couldn't avoid, didn't skip, can't live without, can't go without,
out of the oven, out of the fridge, out of the freezer, need to log, need to add, need to record,
need to track, all i need, what i need
`;

/** The rest of the clause is not this meal, if the text goes on to say what today was. */
export const HABITS = `
usually, normally, typically, generally
`;

/** The food in the gap was not eaten. The first word must not be one that `describing` lists. */
export const AROUND_LEFT_OUT = `
took _ off, took _ out, picked _ off, picked _ out, scraped _ off, left _ off, left _ out,
left _ at, left _ behind, left _ in, leave _ out, cut _ out, gave _ to, gave _ away, gave _ up,
fed _ to, threw _ away, threw _ out, sent _ back, put _ back, turned _ down, will _ later,
i'll _ later, gonna _ later, going _ later, might _ later, substitute _ with, substituted _ with,
substituting _ with, subbed _ with, offered _ but
`;

/** The food in the gap was eaten, in place of the one that follows. */
export const AROUND_REPLACEMENT = `
substitute _ for, substituted _ for, substituting _ for, sub _ for, subbed _ for, chose _ over,
picked _ over, switched _ from
`;

/** The food after these replaces the one before: "tea, no wait, coffee". */
export const CORRECTIONS = `
no wait, wait no, i mean, i meant, no sorry, actually no, no actually, scratch that, or rather,
correction
`;

/** These go on either side of the food: "removed the onions", "onions removed". */
export const REMOVED = `
removed, omitted, left out, left off, picked out, picked off, took out, took off, taken out,
taken off, scraped off, declined, refused, untouched, uneaten, resisted, cancelled, canceled,
binned, discarded
`;

export const NUMBERS = `
one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen, fourteen,
fifteen, sixteen, seventeen, eighteen, nineteen, twenty, thirty, forty, fifty, sixty, seventy,
eighty, ninety, hundred, thousand, dozen, half, quarter, third, fourth, eighth, couple, few,
several, many, much, more, most, less, lot, load, plenty, ton, little, bit, single, double, triple,
pair, both, each, all, enough, x, ×, approx, approximately, about, around, roughly, extra, percent,
%, ~, entire, rest
`;

export const UNITS = `
g, gr, gm, gms, grm, gram, gramme, kg, kilo, kilogram, mg, mcg, milligram, oz, ozs, ounce, fl, floz,
fluid, lb, lbs, pound, ml, mls, cl, dl, cc, l, ltr, litre, liter, millilitre, milliliter, pint,
quart, qt, gallon, cup, c, tsp, tsps, teaspoon, tbsp, tbs, tbl, tblsp, tb, tablespoon, table spoon,
tea spoon, dessertspoon, inch, cm, foot, footlong, pc, pcs, pkt, pkg, pk, ct, count, ea, qty, unit,
iu, nos, svg
`;

export const SIZES = `
small, sm, sml, medium, med, large, lg, lrg, xl, big, huge, tiny, giant, massive, jumbo, regular,
reg, tall, grande, venti, size, sized, king size, fun size, bite size, family size, junior, jr
`;

export const PORTIONS = `
generous, heaped, heaping, level, slice, piece, portion, serving, serv, helping, plate, plateful,
bowl of, bowlful, glass, mug, can, tin, bottle, jar, carton, box, bag, pack, packet, package, pouch,
sachet, tub, pot, punnet, container, tray, basket, bucket, sleeve, tube, jug, pitcher, flask,
thermos, shot, scoop, spoon, spoonful, forkful, ladle, handful, hand full, fistful, mouthful,
bite of, sip, gulp, swig, nibble, taste, pinch, dash, splash, drizzle, sprinkle of, sprinkling,
dusting, dollop, drop, squeeze, squirt, smear, knob, pat, dab, glug, touch of, hint, chunk, hunk,
lump, cube, wedge, sliver, slab, square, block, strip, link, sprig, stalk, spear, floret, head, ear,
bunch, leaf, sheet, segment, round, stack, pile, heap, side, side of, order of, bar of, roll of,
ball of, loaf of, clove of, fillet of, leg of, breast of, bed of, mix of, blend of, spread of, dish,
platter, katori, layer, batch, variety, assortment, selection, mixture, combination, combo, amount,
quantity, capsule, tablet, pill, pump, spray, stem, pod, cob, kernel, halve, shaving, tumbler,
goblet, schooner, dram, ramekin, saucer, cupful, glassful, teaspoonful, tablespoonful, smidge,
smidgen, tad, morsel, scattering, smattering, swirl, slug, spot of, mound, row, baggie, canister,
six pack, second helping, rasher of, rack, filet of, pearl, stick of, array, barrel, baton, circle,
disc, duo, keg, matchstick, medallion, medley, niblet, rectangle, ribbon, shred, tidbit, triangle,
trio
`;

/** What a calorie tracker writes beside a food. */
export const NUTRIENTS = `
kcal, cal, cals, calorie, kj, carb, carbohydrate, fat, macro, sodium, fiber, fibre, cholesterol,
net, total, point, saturated
`;

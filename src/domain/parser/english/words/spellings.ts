/** Words with several spellings, in any name. A misspelling is offered, so it does not belong here. */
export const SPELLINGS = `
and = & = n = nd, yogurt = yoghurt = yogourt, chili = chilli = chile = chilly, donut = doughnut,
omelette = omelet, hummus = houmous = hommus = humous, pita = pitta, whiskey = whisky,
ketchup = catsup, lasagna = lasagne, bbq = barbecue = barbeque, chocolate = choc = choccy,
licorice = liquorice, sandwich = sarnie = sammich = sando, kebab = kabob = kebob = kabab,
dal = dhal = daal = dahl, chapati = chapatti = chappati = chapathi, biryani = biriyani,
kimchi = kimchee, gimbap = kimbap, filo = phyllo, flavored = flavoured, flavor = flavour,
fiber = fibre, idli = idly, lychee = litchi, pierogi = perogi = pierogy,
fettuccine = fettucine = fettuccini, tabbouleh = tabouli = tabouleh, bulgur = bulghur = bulgar,
shawarma = shwarma = schwarma, matzo = matzah = matzoh, avocado = avo,
chicken = chx = chk = chkn = chix, parmesan = parm, mozzarella = mozz, pilaf = pilaff, choy = choi,
tteokbokki = ddeokbokki = topokki = dukbokki, sambar = sambhar, puri = poori, sabzi = sabji = subzi,
soy = soya, poppadom = poppadum = popadom
`;

/** With no other word in the name, these plurals are another food than their singular. */
export const FOODS_IN_THE_PLURAL = new Map([
  ['pepper', 'bell pepper'],
  ['chili', 'chili pepper'],
  ['mint', 'breath mint'],
]);

/** Plurals that are another word than their singular: greens are not green. */
export const PLURALS_WITH_OWN_MEANING = `
greens, fries, sweets, bitters, sprinkles, grits, tenders, lays, mars, takis, runts, nerds, thins,
walkers, quavers, skips, shreddies, smores, veggies, frosties, needs
`;

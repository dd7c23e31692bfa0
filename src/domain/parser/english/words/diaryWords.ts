export const MEALS_AND_TIMES = `
breakfast, brekkie, brekky, bfast, b'fast, bf, brunch, lunch, lunchtime, luncheon, dinner,
dinnertime, supper, teatime, tea time, for tea, snack, dessert, for pudding, starter, appetizer,
appetiser, entree, main, course, meal, food, beverage, treat, feast, picnic, potluck, elevenses,
nightcap, grub, refill, ingredient, recipe, menu, item, ice, ice cube, liquid, today, tonight,
tonite, yesterday, yday, morning, noon, midday, afternoon, arvo, evening, eve, night, midnight,
overnight, bedtime, mid, am, pm, o'clock, hour, hr, hrs, minute, min, second, moment, time, day,
daily, week, weekend, weekday, month, year, ago, monday, tuesday, wednesday, thursday, friday,
saturday, sunday, mon, tue, tues, wed, thu, thur, fri, sat, sun, january, february, march, april,
may, june, july, august, september, october, november, december, jan, feb, mar, apr, jun, jul, aug,
sep, sept, oct, nov, dec, st, rd, th, spring, summer, autumn, fall, winter, christmas, xmas,
thanksgiving, easter, halloween, ramadan, iftar, suhoor, diwali, eid, birthday, bday, anniversary,
wedding, holiday, date night, on a date, first date, dinner date, lunch date, out of date, ish,
desert, lent, passover, hanukkah, shabbat, chuseok, nye, valentine, bkfst, dins, smoko, daytime,
nighttime, midmorning, midafternoon, weeknight, workday, fortnight
`;

export const BODY_AND_SYMPTOMS = `
stomach, tummy, belly, gut, bowel, body, mouth, throat, chest, teeth, tooth, hand, eye, face, blood,
pain, ache, stomachache, headache, migraine, cramp, bloat, gas, gassy, wind, burp, fart, nausea,
queasy, sick, ill, unwell, vomit, puke, diarrhea, diarrhoea, constipated, heartburn, reflux, acid,
stool, poo, poop, toilet, loo, bathroom, restroom, urgency, urgent, flare, symptom, ibs, ibd,
crohn's, colitis, celiac, coeliac, fodmap, sore, upset, hurt, dizzy, tired, sleepy, sluggish,
exhausted, fatigue, stress, anxiety, hungover, hangover, hungry, hunger, hangry, peckish, starving,
famished, thirsty, appetite, full, fever, flu, rash, itch, period, gurgle, rumble, digest,
poisoning, glucose, diabetes, diabetic, weight, health, nutrient, nutritional, intake, mood,
pregnant, allergic, intolerant, trigger, bm, bms, bristol, abdomen, abdominal, colon, intestine,
intestinal, rectal, pelvic, bladder, gallbladder, bile, mucus, spasm, twinge, pang, belch, hiccup,
retch, barf, gerd, sibo, gastro, gastritis, diverticulitis, ulcer, hernia, hemorrhoid, haemorrhoid,
fissure, tenesmus, stoma, bug, virus, covid, noro, fog, eczema, hive, acne, insomnia, pms, ovulate,
sinus, phlegm, jitters, lethargic, bleed, pee, wee, butt, bum, gi, uc, gp, ct scan, scan, hypo
`;

export const MEDICINES = `
medicine, meds, drug, painkiller, ibuprofen, paracetamol, acetaminophen, naproxen, codeine, tylenol,
advil, aleve, nurofen, aspirin, antacid, tums, rennie, gaviscon, pepto, pepto bismol, pepcid,
famotidine, omeprazole, lansoprazole, pantoprazole, prilosec, nexium, ppi, imodium, loperamide,
buscopan, mebeverine, bentyl, dicyclomine, simethicone, beano, enzyme, digestive enzyme, lactase,
lactaid pill, lactaid tablet, miralax, movicol, laxido, dulcolax, colace, lactulose, linzess, enema,
zofran, mesalamine, prednisone, budesonide, humira, steroid, antibiotic, amoxicillin, rifaximin,
antihistamine, benadryl, zyrtec, insulin, metformin, ozempic, bolus
`;

export const CHAT = `
hi, hey, hello, bye, ok, okay, alright, yes, yeah, yep, yup, nope, nah, please, pls, plz, thank,
thx, sorry, oops, whoops, ugh, meh, yum, yuck, yay, wow, omg, lol, lmao, haha, hahaha, hehe, mm, hm,
nom, btw, fyi, tbh, idk, imo, ngl, etc, eg, ie, aka, vs, bc, kinda, sorta, gonna, gotta, dunno,
lemme, damn, shit, crap, hell, fuck, bloody, god, gosh, delish, siri, google, alexa, afterfork, app,
bot, log, diary, journal, entry, note, na, n/a, tbd, misc, unknown, test, photo, pic, picture, ur,
ya, yo, tho, def, prob
`;

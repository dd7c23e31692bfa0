export const LATIN_AMERICAN = `
taco, street taco, burrito, breakfast burrito, breakfast taco, burrito bowl, quesadilla, enchilada,
fajita, nachos, tostada, tamale, taquito, flauta, chimichanga, chalupa, gordita, sope, torta, elote,
chilaquiles, huevos rancheros, migas, chili relleno, chili verde, pozole, menudo, birria, frijoles,
empanada, pupusa, ceviche, lomo saltado, feijoada, pão de queijo, picanha, ropa vieja, picadillo,
mofongo, tostones, arroz con pollo, gallo pinto, jerk chicken, curry goat, ackee, saltfish,
callaloo, sofritas, taco al pastor, carne asada fries
`;

export const EAST_ASIAN = `
fried rice, egg fried rice, chow mein, lo mein, chow fun, chop suey, dan dan noodle, dumpling,
soup dumpling, potsticker = pot sticker, wonton, dim sum, siu mai = shumai, har gow, xiao long bao,
bao, spring roll, egg roll, summer roll, crab rangoon, prawn toast, congee, hot and sour soup,
egg drop soup, egg foo young, mapo tofu, kung pao chicken, general tso's chicken, orange chicken,
sesame chicken, cashew chicken, mongolian beef, peking duck, sweet and sour pork,
sweet and sour chicken, moo shu pork, malatang, sushi, sashimi, nigiri, maki, temaki,
california roll, dragon roll, rainbow roll, hand roll, onigiri, bento, ramen = ramen noodle,
tonkotsu, yakisoba, yakitori, tempura, katsu, tonkatsu, katsu curry, katsudon, gyudon, oyakodon,
donburi, karaage, gyoza, takoyaki, okonomiyaki, omurice, sukiyaki, shabu shabu, hibachi, miso soup,
poke, poke bowl, musubi, spam musubi, loco moco, sushi roll, moo goo gai pan, lo mai gai,
cheung fun, ho fun, mei fun, pork floss, salt and pepper squid, salt and pepper shrimp,
twice cooked pork, lion's head meatball, turnip cake, youtiao, jianbing, zongzi, tang yuan, jiaozi,
baozi, inari, chirashi, chawanmushi, tamagoyaki, oden, ochazuke, philadelphia roll, spider roll,
broccoli beef
`;

/** Korean dishes in Latin letters. Those in Hangul belong to the Korean word lists. */
export const KOREAN = `
bibimbap, bulgogi, galbi = kalbi, dakgalbi, samgyeopsal, korean bbq = kbbq, japchae, gimbap,
tteokbokki, tteok, tteokguk, jjigae, kimchi jjigae, doenjang jjigae, budae jjigae, sundubu,
sundubu jjigae, jjajangmyeon = jajangmyeon, jjamppong, naengmyeon, kalguksu, ramyeon = ramyun,
buldak, mandu, pajeon, jeon, bossam, jokbal, samgyetang, seolleongtang, galbitang, gamjatang,
yukgaejang, gukbap, miyeokguk, kkakdugi, namul, banchan, eomuk
`;

export const SOUTHEAST_ASIAN = `
pad thai, pad see ew, pad kra pao, drunken noodle, tom yum, tom kha, green curry, red curry,
massaman, panang, khao soi, larb, som tam, mango sticky rice, satay, pho, banh mi, banh xeo,
bun cha, bun bo hue, laksa, rendang, nasi goreng, nasi lemak, mee goreng = mi goreng,
char kway teow, gado gado, roti canai, hainanese chicken, singapore noodle, adobo, sinigang, pancit,
lumpia, sisig, lechon, kare-kare, tinola, pad kee mao, pad woon sen, khao man gai, khao pad,
nam tok, moo ping, com tam, bo kho, bun rieu, bun thit nuong, goi cuon, banh cuon, cha gio,
bak kut teh, kaya toast, soto ayam, bakso, arroz caldo, mohinga, amok
`;

export const SOUTH_ASIAN = `
curry, masala, tikka, tikka masala, chicken tikka masala, butter chicken, tandoori chicken, korma,
vindaloo, madras, jalfrezi, balti, bhuna, dhansak, rogan josh, karahi = kadai, makhani, keema,
nihari, haleem, biryani, pulao, pilaf, khichdi, curd rice, dal, dal makhani, dal tadka, tarka dal,
rajma, chole, chana masala, saag, saag aloo, saag paneer, palak paneer, matar paneer, shahi paneer,
paneer butter masala, aloo gobi, baingan bharta, malai kofta, bhurji, kadhi, sabzi, poriyal, avial,
sambar, rasam, idli, dosa, masala dosa, uttapam, appam, puttu, vada, vada pav, upma, poha, pongal,
dalia, dhokla, chilla, samosa, pakora, bhaji, pav bhaji, kachori, chaat, pani puri, bhel puri,
aloo tikki, momo, thali, kottu, maggi, paneer tikka = tikka paneer, moong dal, chicken 65
`;

export const MIDDLE_EASTERN_AND_AFRICAN = `
kebab, doner, doner kebab, shish kebab, skewer, shawarma, kofta = kofte, kibbeh, shakshuka,
tabbouleh, fattoush, mezze = meze, mujadara, ful medames, manakish, lahmacun, pide, borek, gozleme,
menemen, koshari, mansaf, maqluba, ghormeh sabzi, tahdig, plov, tagine, harira,
jollof rice = jollof, fufu, egusi, suya, ugali, doro wat, tibs, shiro, bobotie, boerewors,
bunny chow
`;

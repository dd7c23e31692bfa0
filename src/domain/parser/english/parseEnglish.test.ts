import { parseEnglish } from './parseEnglish';

const expectFoods = (_title, text, foods) => expect(parseEnglish(text, {})).toEqual(foods);

describe('finding the foods', () => {
  it.each([
    ['splits on signs', 'cod w/ leek & rice + tea / fig', ['cod', 'leek', 'rice', 'tea', 'fig']],
    ['splits a bulleted list', '- tomato\n- soup', ['tomato', 'soup']],
    ['splits dictation', 'had eggs toast and a coffee this morning', ['egg', 'toast', 'coffee']],
    ['drops amounts', '2 slices of ham, half a pear, 500g rice x3', ['ham', 'pear', 'rice']],
    ['drops a bar that is an amount', 'half bar dark chocolate', ['dark chocolate']],
    ['keeps a number or unit in a name', '7up and pound cake', ['7up', 'pound cake']],
    ["drops a tracker's figures", '2 eggs (140 kcal, 12g protein)', ['egg']],
    ['drops opinions and cooking', 'delicious homemade grilled salmon', ['salmon']],
    ['drops people', 'pizza with Sarah, then tea with Tobias and Ingrid', ['pizza', 'tea']],
    ['drops a place named after a food', 'a beer at the pizza place', ['beer']],
    ['drops what a place is called', 'soup in a cafe called Olive', ['soup']],
    ['finds a dish right after its place', 'at Subway turkey wrap', ['turkey wrap']],
    ['drops symptoms', 'burrito, cramps and bloating all evening', ['burrito']],
    ['drops medicines', 'took pepto and tums, toast', ['toast']],
    ['starts a new food at a brand', 'ham toastie walkers crisps', ['ham toastie', 'crisps']],
    ['drops a brand with a capital inside it', 'a can of StarKist tuna', ['tuna']],
    ['drops a web address', 'stew https://example.com/best-dal', ['stew']],
    ['drops a brand beside its food', 'Chobani yogurt', ['yogurt']],
    ['keeps a brand that stands for its food', 'toast with Lurpak', ['toast', 'lurpak']],
    ['keeps a chain that is the whole meal', "McDonald's for lunch", ["mcdonald's"]],
    ['takes a cuisine alone as the meal', 'had Thai', ['thai food']],
    ['reads food emoji', '🍓🍰', ['strawberry', 'cake']],
    ['sees through a typo in an ordinary word', 'toast wiht jam for breakfest', ['toast', 'jam']],
  ])('%s', expectFoods);
});

describe('naming them', () => {
  it.each([
    ['keeps a fixed name whole', 'mac & cheese and peas', ['mac and cheese', 'pea']],
    [
      'joins foods to their dish',
      'apple chicken bacon wrap tea',
      ['apple', 'chicken bacon wrap', 'tea'],
    ],
    ['joins two fillings', 'ham and cheese sandwich', ['ham and cheese sandwich']],
    ['splits the same two without a dish', 'ham and cheese', ['ham', 'cheese']],
    ['reads a plural as the end of a name', 'carrots soup', ['carrot', 'soup']],
    [
      'reads one berry in a list as a flavour',
      'toast blueberry yogurt tea',
      ['toast', 'blueberry yogurt', 'tea'],
    ],
    [
      'keeps a curry with its meat in a list',
      'naan lamb bhuna beer',
      ['naan', 'lamb bhuna', 'beer'],
    ],
    ['keeps a dish apart from its snack', 'ham sandwich crisps', ['ham sandwich', 'crisps']],
    ['keeps a side salad apart', 'steak side salad', ['steak', 'salad']],
    ['takes a flavour for no food of its own', 'chicken flavoured rice', ['chicken rice']],
    ['moves a flavour to the front', 'crisps (bacon flavour)', ['bacon crisps']],
    ['keeps what matters to a gut', 'gf bread, spicy ramen', ['gluten-free bread', 'spicy ramen']],
    ['keeps a gut word across a size', 'decaf grande latte', ['decaf latte']],
    ['moves a remark to the front', 'latte (decaf)', ['decaf latte']],
    ['turns a database name round', 'Rice, brown, cooked', ['brown rice']],
    ['makes plurals singular', 'cookies, tomatoes, quiches', ['cookie', 'tomato', 'quiche']],
    ['leaves other words in -s', 'hummus, fries, oats', ['hummus', 'fries', 'oats']],
    ['ignores where the space falls', 'icecream, blue berries', ['ice cream', 'blueberry']],
    ['leaves a misspelt food as typed', 'chiken brocoli', ['chiken', 'brocoli']],
    ['keeps an unknown dish', 'I had khachapuri for lunch', ['khachapuri']],
    ['keeps an unknown name with hyphens', 'four do-si-dos', ['do-si-dos']],
    ['splits listed foods at a hyphen', 'eggs-toast-coffee', ['egg', 'toast', 'coffee']],
    ['keeps the part of an unknown dish that looks English', 'tom saap', ['tom saap']],
    ['drops the word for a kind', 'Sprite soda, Cheerios cereal', ['sprite', 'cheerios']],
    ['keeps a flavour with its soft drink', 'grape gatorade', ['grape gatorade']],
    ['keeps a sauce out of a drink', 'hot sauce beer', ['hot sauce', 'beer']],
    ['keeps a drink out of a glaze', 'coffee glazed donut', ['coffee', 'glazed donut']],
    ['tells peppers from pepper', 'peppers with pepper', ['bell pepper', 'pepper']],
    ['keeps an unknown dish in -ing', 'had jianbing for breakfast', ['jianbing']],
    ['keeps an unknown dish with its meat', 'chicken xacuti', ['chicken xacuti']],
    ['keeps a dish in another script', 'борщ and 麻婆豆腐', ['борщ', '麻婆豆腐']],
  ])('%s', expectFoods);
});

describe('leaving out what was not eaten', () => {
  it.each([
    ['after "no"', 'burger no onions', ['burger']],
    ['after "hold the"', 'blt hold the mayo', ['blt']],
    ['after "instead of"', 'rice instead of noodles with tofu', ['rice', 'tofu']],
    ['after a denied verb', "didn't really have any cake, just tea", ['tea']],
    ['through a list closed by "or"', 'stew, no onion, garlic or chili', ['stew']],
    [
      'through the toppings after "without"',
      'burger without onion, pickles and tomato',
      ['burger'],
    ],
    ['before "removed"', 'pizza, olives removed', ['pizza']],
    ['after "removed"', 'burger, removed onions', ['burger']],
    ['when two were left off', 'tacos, onion and cilantro left off', ['taco']],
    ['as a whole dish', 'toast, no lemon tea', ['toast']],
    ['when it is taken back', "got fries but didn't eat them", []],
    ['when none of it was had', "there was cake but I didn't have any", []],
    ['inside a verb of two words', 'picked the olives off my pizza', ['pizza']],
    ['when it was given away', 'burger, gave my fries to Tom', ['burger']],
    ['when it is for later', 'toast, will have soup later', ['toast']],
    ['when it is for tomorrow', 'toast, soup tomorrow', ['toast']],
    ['when it has been given up', 'off dairy, so toast', ['toast']],
    ['when another was chosen', 'chose the soup over the salad', ['soup']],
    ['when it was made for others', 'made pasta for the kids, I had soup', ['soup']],
    ["through someone else's list", 'the kids ate pizza, chips and beans', []],
    ['when it is corrected', 'tea, no wait, coffee', ['coffee']],
    ['when it was swapped', 'swapped the fries for salad', ['salad']],
    ['when it had a substitute', 'substituted tofu for the chicken', ['tofu']],
    ['when it was only wanted', 'was craving pizza but had soup', ['soup']],
    ['when it is needed', 'toast, need milk and bread', ['toast']],
    ['when it was made for one other person', 'made a cake for Anna', []],
    ['after a minus sign', 'burger -onions -pickles +bacon', ['burger', 'bacon']],
    ['when it is only the usual', 'I usually have oats but today waffles', ['waffle']],
    ["when it was someone else's", 'my wife had steak and I had cod', ['cod']],
  ])('%s', expectFoods);
});

describe('keeping what was eaten', () => {
  it.each([
    ['after the left-out food', 'tea with no milk and a scone', ['tea', 'scone']],
    ['when "no" is about something else', 'no time for lunch, grabbed a pear', ['pear']],
    ['when "not" is about the taste', 'not very good sushi', ['sushi']],
    ['when only part was eaten', "couldn't finish the risotto", ['risotto']],
    ['when not all of it was eaten', "pizza but didn't eat it all", ['pizza']],
    ['when it is new to the eater', 'sushi, never had it before', ['sushi']],
    ['when something else was removed', 'chicken, removed the skin', ['chicken']],
    ['when it was made for everyone', 'made lasagna for the family', ['lasagna']],
    ["after someone else's food", 'my wife had steak, fish and peas for me', ['fish', 'pea']],
    ['when the cook says how it was', 'made a cake for Anna, it was lovely', ['cake']],
    ['when a need came after it', 'need the toilet after that curry', ['curry']],
    ['when the dashes are bullets', '-burger -onions', ['burger', 'onion']],
    ['when a dash comes before a side dish', 'burger -fries', ['burger', 'fries']],
    ['when a dash opens a list', 'salad -tomato, feta', ['salad', 'tomato', 'feta']],
    ['when a craving won', 'was craving cake so I had some', ['cake']],
    ['when it was shared', 'me and my brother had tacos', ['taco']],
  ])('%s', expectFoods);
});

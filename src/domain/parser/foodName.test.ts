import {
  foodKey,
  isDrinkFood,
  isGenericFood,
  isListedFood,
  localeOf,
  tidyFoodName,
} from './foodName';

describe('a typed name', () => {
  it('is stored in lower case and in the singular', () => {
    expect(tidyFoodName('  Oat   Cookies ')).toBe('oat cookie');
  });

  it('is stored in one spelling', () => {
    expect(tidyFoodName('peach yoghurt')).toBe('peach yogurt');
  });

  it.each(["grandma's homemade stew", 'b12 shot', '70% chocolate', 'soup (thai)', '???'])(
    'loses nothing of %j',
    (name) => {
      expect(tidyFoodName(name)).toBe(name);
    },
  );

  it.each([
    ['jalapeño', 'Jalapenos'],
    ['gluten-free bread', 'gluten free bread'],
    ['moi-moi', 'moimoi'],
    ['do-si-dos', 'do si dos'],
    ['corn flakes', 'cornflakes'],
    ['skimmed milk', 'skim milk'],
    ['peppers', 'bell pepper'],
    ['rice & dal', 'rice and dal'],
    ['soup (thai)', 'soup, thai'],
    ['김치 찌개', '김치찌개'.normalize('NFD')],
  ])('%j is the same food as %j', (a, b) => {
    expect(foodKey(a)).toBe(foodKey(b));
  });

  it('is not the same food as one that only looks like it', () => {
    expect(foodKey('beet')).not.toBe(foodKey('beef'));
  });

  it('takes its language from its script', () => {
    expect(['kimchi', '김치'].map(localeOf)).toEqual(['en', 'ko']);
  });
});

describe('generic words', () => {
  it.each(['sauce', 'Dressings', 'seasoning', '양념'])('include %s', (name) => {
    expect(isGenericFood(name)).toBe(true);
  });

  it.each(['soy sauce', 'hot sauce', 'walnut sauce', '양념치킨'])('do not include %s', (name) => {
    expect(isGenericFood(name)).toBe(false);
  });
});

describe('drinks', () => {
  it.each(['OJ', 'decaf oat latte', 'yuzu tea with honey', 'mango drink', '커피'])(
    'include %s',
    (name) => {
      expect(isDrinkFood(name)).toBe(true);
    },
  );

  it.each(['coffee cake', 'milk chocolate', 'matcha powder', 'xacuti'])(
    'do not include %s',
    (name) => {
      expect(isDrinkFood(name)).toBe(false);
    },
  );
});

it("tells foods from a photo classifier's other labels", () => {
  const labels = ['Tableware', 'Pizza', 'Food', 'ice_cream', 'Plate', 'Strawberries'];

  expect(labels.filter(isListedFood)).toEqual(['Pizza', 'ice_cream', 'Strawberries']);
});

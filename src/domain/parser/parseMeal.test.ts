import { parseMeal } from './parseMeal';

const foods = (text, known?) => parseMeal(text, known).map((food) => food.name);

describe('a meal', () => {
  it('gives its foods in the order typed', () => {
    expect(foods('toast with butter and coffee')).toEqual(['toast', 'butter', 'coffee']);
  });

  it('gives a food once, however it was spelt', () => {
    expect(foods('yoghurt, OJ, more yogurt and orange juice')).toEqual(['yogurt', 'orange juice']);
  });

  it.each(['', '  \n', '?!', 'ate out with the team after work'])('has no food in %j', (text) => {
    expect(foods(text)).toEqual([]);
  });

  it('can mix English and Korean', () => {
    expect(foods('pasta and 김치')).toEqual(['pasta', '김치']);
  });

  it('reads a text far longer than the editor allows', () => {
    expect(foods('no egg, rice or ham and '.repeat(5000) + '. Tea')).toContain('tea');
  });
});

describe('text as keyboards and other apps write it', () => {
  const clean = "Jalapeño bagel\n2 shepherd's pies\ndidn't have the ice cream";

  it.each([
    ['Windows line ends', clean.replaceAll('\n', '\r\n')],
    ['line separators', clean.replaceAll('\n', '\u2028')],
    ['a byte order mark', `\ufeff${clean}`],
    ['split accents', clean.normalize('NFD')],
    [
      'full-width letters',
      clean.replace(/[!-~]/g, (sign) => String.fromCharCode(sign.charCodeAt(0) + 0xfee0)),
    ],
    ['non-breaking spaces', clean.replaceAll(' ', '\u00a0')],
    ['soft hyphens', clean.replace('bagel', 'ba\u00adgel')],
    ['curly apostrophes', clean.replaceAll("'", '’')],
    ['curly quotes', clean.replace('bagel', '“bagel”')],
    ['upper case', clean.toUpperCase()],
  ])('reads the same with %s', (_, text) => {
    expect(foods(text)).toEqual(['jalapeno bagel', "shepherd's pie"]);
  });
});

describe("the user's own foods", () => {
  it('keep an "and" inside their name', () => {
    expect(foods('rice and dal, tea', [{ name: 'rice and dal' }])).toEqual(['rice and dal', 'tea']);
  });

  it('are found even when made of ordinary words', () => {
    expect(foods("had Mum's Sunday special", [{ name: "mum's sunday special" }])).toEqual([
      "mum's sunday special",
    ]);
  });

  it('are found by an alias', () => {
    expect(foods('two aubergines', [{ name: 'eggplant', aliases: ['aubergine'] }])).toEqual([
      'eggplant',
    ]);
  });

  it('are found by an alias in the other language', () => {
    expect(foods('커피', [{ name: 'coffee', aliases: ['커피'] }])).toEqual(['coffee']);
  });

  it('count once when typed by name and by alias', () => {
    expect(foods('coke, cola', [{ name: 'coke', aliases: ['cola'] }])).toEqual(['coke']);
  });

  it("are never hidden by another food's alias", () => {
    expect(foods('cola', [{ name: 'cola' }, { name: 'coke', aliases: ['cola'] }])).toEqual([
      'cola',
    ]);
  });

  it('keep their own spacing and accents', () => {
    expect(foods('moi moi, pastelon', [{ name: 'moimoi' }, { name: 'pastelón' }])).toEqual([
      'moimoi',
      'pastelón',
    ]);
  });

  it('are found without their hyphens', () => {
    expect(foods('cock a leekie', [{ name: 'cock-a-leekie' }])).toEqual(['cock-a-leekie']);
  });

  it('never split a longer name', () => {
    const known = [{ name: 'milk' }, { name: 'leek' }, { name: 'soup' }];

    expect(foods('oat milk, leek soup', known)).toEqual(['oat milk', 'leek soup']);
  });

  it('never cut into a listed name that starts inside them', () => {
    expect(foods('fried sweet potato fries', [{ name: 'fried sweet potato' }])).toEqual([
      'fried sweet potato fries',
    ]);
  });

  it('stay out when they were left out', () => {
    expect(foods('soup, no rice and dal', [{ name: 'rice and dal' }])).toEqual(['soup']);
  });

  it('are not taken for a person', () => {
    expect(foods('coffee with Kaya', [{ name: 'kaya' }])).toEqual(['coffee', 'kaya']);
  });

  it('cannot turn "no" into a food', () => {
    expect(foods('tea, no milk', [{ name: 'no' }])).toEqual(['tea']);
  });
});

import { parseMeal } from '../parseMeal';

const foodsIn = (text, known = []) => parseMeal(text, known).map((food) => food.name);

describe('a Korean list of foods', () => {
  it.each([
    ['commas', '현미밥, 미역국', ['현미밥', '미역국']],
    ['symbols', '귤·호두 + 두유/떡', ['귤', '호두', '두유', '떡']],
    ['spaces alone', '라면 김밥 단무지', ['라면', '김밥', '단무지']],
    ['와 and 과', '사과와 와플과 과자', ['사과', '와플', '과자']],
    ['랑, 하고 and 에', '오이랑 두부하고 파전에 막걸리', ['오이', '두부', '파전', '막걸리']],
    ['particles with no spaces', '김밥이랑라면먹음', ['김밥', '라면']],
    ['amounts with no spaces', '사과한개우유한잔', ['사과', '우유']],
  ])('is split at %s', (_, text, foods) => {
    expect(foodsIn(text)).toEqual(foods);
  });

  it.each(['사과', '오이', '포도', '떡볶이', '수정과'])(
    'keeps %s, which ends like a particle',
    (food) => {
      expect(foodsIn(`${food} 먹음`)).toEqual([food]);
    },
  );

  it('may hold English foods too', () => {
    expect(foodsIn('GS25에서 Latte랑 마늘빵')).toEqual(['latte', '마늘빵']);
  });

  it('keeps an English name of two words whole', () => {
    expect(foodsIn('KFC 징거버거, zero coke')).toEqual(['징거버거', 'coke zero']);
  });
});

describe('words that are no food', () => {
  it.each([
    ['amounts', '밥 반 공기, 닭가슴살150g, 만두 x3', ['밥', '닭가슴살', '만두']],
    ['people', '엄마랑 민지랑 피자 먹음', ['피자']],
    ['places', '치킨집에서 맥주', ['맥주']],
    ['shops before a food', '스타벅스 카페라떼', ['카페라떼']],
    ['times', '밤 11시에 라면', ['라면']],
    ['symptoms', '배가 아파서 매실차만 마셨다', ['매실차']],
    ['chatty endings', '카레 데워 먹었당ㅋㅋ', ['카레']],
    ['praise', '맛있는 수제 쿠키', ['쿠키']],
  ])('leaves out %s', (_, text, foods) => {
    expect(foodsIn(text)).toEqual(foods);
  });

  it('tells a pear from a belly', () => {
    expect(foodsIn('배가 고파서 배 하나 깎아 먹음')).toEqual(['배']);
  });

  it('does not take the 한 of 한우 for a number', () => {
    expect(foodsIn('한우 한 점')).toEqual(['한우']);
  });
});

describe('a food that was not eaten', () => {
  it.each([
    ['햄버거 양파 빼고', ['햄버거']],
    ['설탕 없이 홍차', ['홍차']],
    ['밥대신샐러드', ['샐러드']],
    ['우유 말고 두유', ['두유']],
    ['커피는 안 마시고 베이글만', ['베이글']],
    ['고기는 먹지 않고 버섯만', ['버섯']],
    ['커피는 속이 쓰려서 안 마심', []],
    ['마늘 넣지 말고 된장찌개', ['된장찌개']],
    ['고수랑 숙주는 빼고 쌀국수', ['쌀국수']],
    ['샌드위치 (오이, 피클 빼고)', ['샌드위치']],
    ['버거 (치즈, 베이컨 빼고)', ['버거']],
    ['비빔밥(고추장 X)', ['비빔밥']],
    ['치킨 먹고 싶었는데 샐러드 먹음', ['샐러드']],
    ['저녁엔 피자 먹을 거야', []],
    ['밥을 곤약밥으로 바꿔서', ['곤약밥']],
    ['친구는 짜장면 나는 짬뽕', ['짬뽕']],
    ['빵이나 떡 같은 건 안 먹고 샐러드만', ['샐러드']],
    ['밀가루 안 먹으려고 쌀국수', ['쌀국수']],
    ['고기 먹진 않음', []],
    ['저녁에 치킨 먹을 예정이라 점심은 샐러드', ['샐러드']],
    ['pasta without 마늘', ['pasta']],
  ])('stays out of "%s"', (text, foods) => {
    expect(foodsIn(text)).toEqual(foods);
  });

  it('does not take the dish before it along', () => {
    expect(foodsIn('김밥이랑 오이 뺀 냉면')).toEqual(['김밥', '냉면']);
  });

  it('is not a food that was partly eaten', () => {
    expect(foodsIn('김밥 반 줄밖에 못 먹었어')).toEqual(['김밥']);
  });

  it('is not a filling that was rolled up', () => {
    expect(foodsIn('양상추 넣고 말아 먹음')).toEqual(['양상추']);
  });

  it('is not a craving that was given in to', () => {
    expect(foodsIn('떡볶이가 땡겨서 시켜 먹었어')).toEqual(['떡볶이']);
  });

  it('is not the breakfast before a skipped lunch', () => {
    expect(foodsIn('아침 토스트 점심 안 먹음')).toEqual(['토스트']);
  });
});

describe('a food that is only talked about', () => {
  it.each([
    ['a trip that came to nothing', '찜닭 먹으러 갔다가 문 닫아서 칼국수 먹음', ['칼국수']],
    ['a change of mind', '라면 끓이려다 김밥 먹음', ['김밥']],
    ['a warning', '우유 마시면 설사해서 두유 마심', ['두유']],
    ['a habit', '평소엔 라떼 마시는데 오늘은 녹차', ['녹차']],
    ['the name of a shop', '피자 가게 옆에서 쫄면', ['쫄면']],
    ['a plan for tomorrow', '내일 먹을 샌드위치 만들고 사과 먹음', ['사과']],
  ])('stays out of %s', (_, text, foods) => {
    expect(foodsIn(text)).toEqual(foods);
  });

  it.each([
    ['a trip that went well', '삼겹살 먹으러 갔다가 냉면도 먹음', ['삼겹살', '냉면']],
    ['a trip with no queue', '초밥 먹으러 갔는데 웨이팅 없어서 우동까지', ['초밥', '우동']],
    ['a warning that was ignored', '우유 마시면 설사하지만 마시고 빵도 먹음', ['우유', '빵']],
    ['a serving tip', '소금 찍어 먹으면 맛있는 순대', ['소금', '순대']],
  ])('is not the food of %s', (_, text, foods) => {
    expect(foodsIn(text)).toEqual(foods);
  });
});

describe('a dish that no list holds', () => {
  it.each([
    ['before a particle', '하차푸리를 처음 먹어 봤다', ['하차푸리']],
    ['before 에', '돈지루에 밥', ['돈지루', '밥']],
    ['before another food', '점심에 코샤리 콜라 먹음', ['코샤리', '콜라']],
    ['after another food', '맥주 코샤리 먹음', ['맥주', '코샤리']],
    ['when it ends like a particle', '라그만 한 그릇', ['라그만']],
    ['when a particle follows such an ending', '라그만이랑 홍차', ['라그만', '홍차']],
  ])('is kept as typed %s', (_, text, foods) => {
    expect(foodsIn(text)).toEqual(foods);
  });

  it.each(['연남동에 마라탕', '개교기념일에 마라탕', '댁에서 마라탕'])(
    'is not the place or day of "%s"',
    (text) => {
      expect(foodsIn(text)).toEqual(['마라탕']);
    },
  );
});

describe('a Korean name', () => {
  it('stays whole when an ingredient names the dish', () => {
    expect(foodsIn('닭가슴살 샐러드 먹음')).toEqual(['닭가슴살 샐러드']);
  });

  it('stays whole when two words share one amount', () => {
    expect(foodsIn('소고기 미역국 한 그릇')).toEqual(['소고기미역국']);
  });

  it('keeps the words that matter to a gut', () => {
    expect(foodsIn('엄청 매운 닭발이랑 디카페인 라떼')).toEqual(['매운 닭발', '디카페인 라떼']);
  });

  it('is not spicy when the text says that it was not', () => {
    expect(foodsIn('안 매운 떡볶이')).toEqual(['떡볶이']);
  });

  it('is two foods when slang stands for two', () => {
    expect(foodsIn('치맥')).toEqual(['치킨', '맥주']);
  });

  it('is the shop when no food is named', () => {
    expect(foodsIn('점심은 서브웨이 먹었어')).toEqual(['서브웨이']);
  });

  it('never grows longer than the diary can store', () => {
    const lengths = foodsIn(`김치 ${'볶음 '.repeat(600)}`).map((name) => name.length);

    expect(Math.max(...lengths)).toBeLessThanOrEqual(80);
  });
});

describe('my own Korean foods', () => {
  it('are found whatever words they are made of', () => {
    expect(foodsIn('엄마표건강식을 먹음', [{ name: '엄마표 건강식' }])).toEqual(['엄마표 건강식']);
  });

  it('are found by an alias', () => {
    expect(foodsIn('초록이 한 잔', [{ name: '녹즙', aliases: ['초록이'] }])).toEqual(['녹즙']);
  });

  it('never split a longer name', () => {
    expect(foodsIn('귀리 우유', [{ name: '우유' }])).toEqual(['귀리우유']);
  });

  it('do not turn a stomach ache into a pear', () => {
    expect(foodsIn('배가 아파서 죽', [{ name: '배' }])).toEqual(['죽']);
  });

  it('do not turn a shop that I once named into a food each time', () => {
    expect(foodsIn('서브웨이 에그마요', [{ name: '서브웨이' }])).toEqual(['에그마요']);
  });
});

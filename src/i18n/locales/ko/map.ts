import type { map as english } from '../en/map';

export const map: typeof english = {
  view: { label: '보기 방식', list: '목록', chart: '차트' },
  order: { change: '{{order}}. 정렬 바꾸기', loose: '묽은 변 순', hard: '딱딱한 변 순' },
  average_one: '내 평균 · 식사 {{count, number}}번',
  average_other: '내 평균 · 식사 {{count, number}}번',
  unit: { loose: '묽은 변', hard: '딱딱한 변' },
  caution: {
    loose: '먹은 뒤의 기록일 뿐, 원인을 뜻하지 않아요.',
    hard: '원인을 뜻하지 않아요. 판정은 묽은 변 기준이에요.',
  },
  row: {
    loose: '{{followed}}번 중 묽은 변 {{loose}}번',
    hard: '딱딱한 변 {{hard}}번',
    generic: '포괄적인 단어',
    typeCount: '{{type}}형 {{times}}번',
  },
  empty: {
    title: '같은 음식을 5번 이상 기록하면 여기에 보여요',
    hint: '먹고 48시간 안에 배변 기록이 있는 식사만 집계해요.',
    list: '{{name}}: 목록까지 {{needed}}번 중 {{followed}}번',
    chart: '{{name}}: 차트까지 {{needed}}번 중 {{followed}}번',
  },
  chart: {
    caption: '5번 이상 먹은 음식',
    foods_one: '가지',
    foods_other: '가지',
    average: '내 평균 {{percent}}',
    axes: '가로: 묽은 변이 뒤따른 비율 · 세로: 식사 횟수',
    summary: '음식별로 묽은 변이 뒤따른 비율을 보여 주는 차트예요. 내 평균은 {{percent}}예요.',
    dot: '{{name}}, 묽은 변 {{percent}}',
    choose: '어떤 음식을 볼까요?',
  },
  evidence: {
    caption_one: '배변이 뒤따른 식사 {{count}}번 중 {{loose}}번',
    caption_other: '배변이 뒤따른 식사 {{count}}번 중 {{loose}}번',
    unit: '묽은 변 · 내 평균 {{percent}}',
    noneFollowed: '먹은 뒤 48시간 안의 배변 기록이 아직 없어요.',
    consistent: '꾸준한 경향이에요. 우연으로 보기에는 묽은 변이 많이 뒤따랐어요.',
    couldBeChance: '우연일 수 있어요. 이 정도 횟수에서는 이런 차이가 우연히도 자주 생겨요.',
    fineSoFar: '묽은 변이 내 평균보다 드물게 뒤따랐어요.',
    noClearPattern: '묽은 변이 내 평균과 비슷하게 뒤따랐어요.',
    generic: '포괄적인 단어라 판정하지 않아요. “핫소스”처럼 구체적으로 적으면 판정이 나와요.',
    tooFewMeals: '배변이 뒤따른 식사가 3번이 되면 판정이 나와요.',
    hard: '딱딱한 변은 {{followed}}번 중 {{hard}}번이었어요.',
    looseDelay: '묽은 변은 보통 {{span}}쯤 뒤에 있었어요.',
    delay: '다음 배변은 보통 {{span}}쯤 뒤에 있었어요.',
    together: '자주 함께 먹은 음식: {{name}}',
    shared: '{{followed}}번 중 {{shared}}번을 함께 먹었어요.',
    without: '따로 먹은 {{followed}}번 중에는 묽은 변이 {{loose}}번 뒤따랐어요.',
    tooFewApart: '따로 먹은 횟수가 적어서 둘을 구분하기 어려워요.',
  },
  guide: {
    title: '읽는 방법',
    dots: '식사마다 그 뒤 48시간 안의 첫 배변을 짝지어요. 점은 그 배변을 1형(매우 딱딱함)부터 7형(물 같음)까지 유형별로 센 거예요. 6형과 7형이 묽은 변이에요.',
    consistent:
      '묽은 변이 뒤따른 비율이 내 평균보다 15%p 이상 높고, 우연으로 보기 어려운 정도예요.',
    couldBeChance:
      '평균보다 높지만 근거가 아직 적어요. 평범한 음식도 한동안 여기에 나오곤 하니, 끊기 전에 기록을 더 모아 보세요.',
    fineSoFar: '내 평균보다 15%p 이상 낮아요. 딱딱한 변은 따로 세어 각 줄에 적어요.',
    noClearPattern: '내 평균과 비슷해요.',
    generic: '“소스” 같은 단어는 무엇인지 알 수 없어요.',
    limits:
      '식사 후 첫 배변만 세기 때문에 더 늦게 나타나는 변화는 보이지 않아요. 함께 먹은 음식은 같은 배변으로 계산돼요.',
  },
};

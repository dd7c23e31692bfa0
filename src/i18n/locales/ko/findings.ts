import type { findings as english } from '../en/findings';

/** Every band ends in 변 and every count in 번, so the particles after them are fixed. */
export const findings: typeof english = {
  band: { hard: '딱딱한 변', normal: '보통 변', loose: '묽은 변' },
  list: '{{rest}}, {{last}}',
  moreFoods: '{{named}} 외 {{number}}가지',
  counted: '{{food}}(배변 {{number}}번)',
  countedEach: '{{food}}(각각 배변 {{number}}번)',
  matching: '식사마다 48시간 안의 첫 배변을 짝지어 봐요.',
  delay: {
    within_one: '{{count}}시간 안에',
    within_other: '{{count}}시간 안에',
    about_one: '약 {{count}}시간 뒤에',
    about_other: '약 {{count}}시간 뒤에',
    between: '{{least}}~{{most}}시간 뒤에',
  },
  overview: {
    onDay: '{{first}}의 {{meals}}, {{movements}}을 살펴봤어요.',
    overDays: '{{first}}부터 {{last}}까지의 {{meals}}, {{movements}}을 살펴봤어요.',
    meals_zero: '식사 0번',
    meals_one: '식사 {{count}}번',
    meals_other: '식사 {{count}}번',
    movements_zero: '배변 0번',
    movements_one: '배변 {{count}}번',
    movements_other: '배변 {{count}}번',
    onlyMovement: '그 한 번은 {{band}}이었어요.',
    allAlike: '배변은 모두 {{band}}이었어요.',
    mixed: '배변은 {{bands}}이었어요.',
    inBand_one: '{{band}} {{count}}번',
    inBand_other: '{{band}} {{count}}번',
    daysWithNone_one: '식사만 있고 배변 기록이 없는 날이 하루 있었어요.',
    daysWithNone_other: '식사만 있고 배변 기록이 없는 날이 {{count}}일 있었어요.',
    runWithNone: '식사만 있고 배변 기록이 없는 날이 {{run}}일 동안 이어졌어요.',
    daysAndRunWithNone:
      '식사만 있고 배변 기록이 없는 날이 {{days}}일 있었고, 길게는 {{run}}일 동안 이어졌어요.',
    symptoms: '{{symptoms}} 증상도 적었어요.',
    commonestSymptoms: '{{symptoms}} 등의 증상도 적었어요.',
    incomplete: '잔변감',
    wokeMe: '자다 깸',
  },
  tooLittle: {
    heading: '아직 기록이 적어요',
    followed_zero: '그런 배변이 아직 없어요.',
    followed_one: '그런 배변이 아직 {{count}}번뿐이에요.',
    followed_other: '그런 배변이 아직 {{count}}번뿐이에요.',
    needed: '음식을 비교하려면 {{minimum}}번은 있어야 해서 이번에는 특정 음식을 꼽지 않았어요.',
  },
  before: {
    noBadMovement: '묽거나 딱딱한 변이 없어서 되짚어 볼 음식도 없어요.',
    standout: {
      both: '{{foods}} 다음의 배변 2번은 모두 {{band}}이었고, {{delay}} 나왔어요.',
      all: '{{foods}} 다음의 배변 {{total}}번은 모두 {{band}}이었고, {{delay}} 나왔어요.',
      some: '{{foods}} 다음의 배변 {{total}}번 중 {{number}}번이 {{band}}이었고, {{delay}} 나왔어요.',
    },
    otherwise_zero: '다른 식사 다음에는 {{total}}번 중 한 번도 그렇지 않았어요.',
    otherwise_one: '다른 식사 다음에는 {{total}}번 중 {{count}}번이 그랬어요.',
    otherwise_other: '다른 식사 다음에는 {{total}}번 중 {{count}}번이 그랬어요.',
    onlyOther: '다른 식사 다음의 배변 한 번은 그렇지 않았어요.',
    together: '이 음식들은 매번 같은 배변 전에 먹어서 아직 따로 구분할 수 없어요.',
    once: '{{day}}에 {{band}}을 보기 전에는 {{foods}} 기록이 있어요. 한 번만으로는 경향이라고 할 수 없어요.',
    onceOfSeveral:
      '식사 다음의 첫 배변이 {{band}}이었던 건 {{day}} 한 번이고, 그 전에는 {{foods}} 기록이 있어요. 한 번만으로는 경향이라고 할 수 없어요.',
    noFoods: '이번 기록에는 바로 다음 배변이 {{band}}이었던 음식이 없어요.',
    afterEverything: '무엇을 먹었든 다음 배변이 {{band}}이어서 특별히 눈에 띄는 음식은 없어요.',
    scattered: '{{band}}을 보기 전에 유난히 자주 먹은 음식은 없어요.',
    onlyBefore:
      '{{foods}} 다음에 {{band}}을 봤지만, 음식마다 배변이 한 번뿐이라 경향이라고 할 수 없어요.',
  },
  notBefore: {
    foods: '{{foods}} 다음의 첫 배변은 매번 보통 변이었어요.',
    none: '먹을 때마다 괜찮았다고 할 만큼 기록이 쌓인 음식은 아직 없어요.',
    noNormal: '보통 변이 없어서 아직 비교할 날이 없어요.',
  },
  tryNext: {
    logMore: '며칠 더 식사와 배변을 빠짐없이 기록한 뒤 다시 해설을 받아 보세요.',
    leaveOut:
      '횟수가 적어서 우연일 수도 있어요. 음식 지도에서도 그런지 확인해 보세요. 안 먹어도 되는 음식이라면 며칠만 {{food}} 없이 지내며 비교해 보세요.',
    separate:
      '횟수가 적어서 우연일 수도 있어요. 매일 먹지 않아도 되는 음식이라면 {{foods}} 중 한 가지씩 며칠 간격을 두고 먹으면서 그다음 배변을 살펴보세요.',
    noLead:
      '이번 기록만으로는 특정 음식을 끊을 이유가 없어요. 계속 기록해 보세요. 음식 지도는 전체 기록을 쓰기 때문에 며칠로는 안 보이던 것도 보일 수 있어요.',
    carryOn:
      '이번 기록에는 바꿔 볼 만한 음식이 없어요. 계속 기록해 두면 속이 불편한 날이 생겼을 때 지금과 비교할 수 있어요.',
    logDrinks: '음료 기록이 없으니 마신 것도 함께 적어 보세요.',
    describe_one: '사진만 있는 식사가 {{count}}건 있어요. 설명을 적으면 그 음식도 반영돼요.',
    describe_other: '사진만 있는 식사가 {{count}}건 있어요. 설명을 적으면 그 음식도 반영돼요.',
  },
  doctor: {
    signs: '{{signs}} 기록이 있어요. 지금은 괜찮더라도 의사에게 꼭 알려 주세요.',
    blood: '피가 섞인 변',
    colour: '{{colour}} 변',
    longRun:
      '{{run}}일 동안 배변 기록이 없어요. 실제로 변을 보지 못했다면 의사와 상담해 보세요. 설정에서 진료용 PDF를 만들 수 있어요.',
    mostlyBad:
      '{{band}}이 이렇게 계속되면 의사와 상담해 보세요. 설정에서 진료용 PDF를 만들 수 있어요.',
  },
};

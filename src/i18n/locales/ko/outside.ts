import type { outside as english } from '../en/outside';

export const outside: typeof english = {
  widget: {
    stoolTitle: '유형을 눌러 기록',
    drinkTitle: '눌러서 기록',
    noDrink: '음료 추가',
    logged: '기록됨',
    failed: '저장하지 못했어요',
  },
  inbox: {
    bad_one:
      '위젯이나 음성으로 남긴 기록 {{count}}건이 손상되었거나 미래 시각으로 되어 있어 따로 빼 두었어요. 다시 기록해 주세요.',
    bad_other:
      '위젯이나 음성으로 남긴 기록 {{count}}건이 손상되었거나 미래 시각으로 되어 있어 따로 빼 두었어요. 다시 기록해 주세요.',
    unsaved:
      '위젯이나 음성으로 남긴 기록을 아직 가져오지 못했어요. 보관해 두었다가 다음에 다시 가져올게요. 휴대폰 저장 공간을 확인해 주세요.',
  },
  headings: { widgets: '위젯', voice: '음성', camera: '먼저 찍고 나중에 적기' },
  preview: '위젯 두 개의 그림: 1형부터 7형까지의 버튼과 자주 마시는 음료',
  ios: {
    widgets: {
      steps: [
        '홈 화면의 빈 곳을 길게 누르세요.',
        '‘+’나 ‘편집’을 누르고 위젯 목록에서 Afterfork를 찾으세요.',
        '위젯을 추가하세요. 앱을 열지 않아도 한 번 누르면 지금 시각으로 기록돼요.',
      ],
      note: '위젯은 iOS 17부터 쓸 수 있고, 지난 기록은 보여 주지 않아요. 음료 위젯에는 ‘즐겨 마시는 음료’가 나오고, 정하지 않았다면 가장 자주 기록한 음료가 나와요.',
    },
    voice: {
      phrases: [
        { say: 'Log a meal in Afterfork', result: 'Siri가 무엇을 먹었는지 물어봐요.' },
        { say: 'Log a bathroom visit in Afterfork', result: 'Siri가 몇 형인지 물어봐요.' },
        { say: 'Log Type 4 in Afterfork', result: 'Siri가 바로 저장해요.' },
      ],
      note: 'Siri 언어가 영어일 때 앱을 열지 않고 쓸 수 있어요. Siri는 말한 내용을 Apple에 보낼 수 있어요.',
    },
    camera: {
      steps: [
        'iPhone 설정에서 ‘동작 버튼’을 여세요.',
        '‘단축어’에서 Afterfork의 ‘Photograph a meal’을 고르세요.',
        '식탁에서 버튼을 길게 누르세요. 사진은 설명을 적을 때까지 식사 탭에 남아 있어요.',
      ],
      note: '동작 버튼이 없다면 단축어 앱에서 찾아 홈 화면에 추가하세요.',
    },
  },
  android: {
    widgets: {
      steps: [
        '홈 화면의 빈 곳을 길게 누르세요.',
        '‘위젯’을 누르고 Afterfork를 찾으세요.',
        '위젯을 원하는 곳에 놓으세요. 앱을 열지 않아도 한 번 누르면 지금 시각으로 기록돼요.',
      ],
      note: '위젯은 지난 기록을 보여 주지 않아요. 음료 위젯에는 ‘즐겨 마시는 음료’가 나오고, 정하지 않았다면 가장 자주 기록한 음료가 나와요. 위젯에 보이는 내용은 다른 앱도 볼 수 있어요.',
    },
    voice: {
      phrases: [
        { say: 'Log toast in Afterfork', result: '내용이 채워진 식사 화면이 열리면 저장하세요.' },
      ],
      note: '영어로 설정한 Google 어시스턴트에서 쓸 수 있고, Gemini에서는 안 될 수 있어요. Android에서는 앱을 열지 않고 음성으로 저장할 수 없어요. 어시스턴트는 말한 내용을 Google에 보낼 수 있어요.',
    },
    camera: {
      steps: [
        'Afterfork 아이콘을 길게 누르세요.',
        '‘식사 사진’을 홈 화면으로 끌어 놓으세요.',
        '식탁에서 눌러 찍으세요. 사진은 설명을 적을 때까지 식사 탭에 남아 있어요.',
      ],
      note: '같은 메뉴에 식사 추가와 배변 기록 바로가기도 있어요. 측면 버튼이나 제스처에 바로가기를 지정할 수 있는 휴대폰도 있어요.',
    },
  },
};

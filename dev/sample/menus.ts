import type { Locale } from '@/domain/food';

export interface Menu {
  breakfast: string[];
  lunch: string[];
  dinner: string[];
  snack: string[];
  drink: string[];
  /** Meals with the one food that loose movements tend to follow. */
  suspect: string[];
  places: string[];
  notes: string[];
}

export const MENUS: Record<Locale, Menu> = {
  en: {
    breakfast: [
      'Two eggs on toast with butter',
      'Oatmeal with banana and honey',
      'Greek yogurt, granola and blueberries',
      'toast w/ peanut butter + a banana',
      'Bagel with cream cheese and an OJ',
      'Eggs on toast, no butter',
      'Toast with butter and jam, coffee',
      'had pancakes and bacon this morning',
    ],
    lunch: [
      'Chicken salad with dressing',
      'Bibimbap and miso soup',
      'Tuna sandwich, crisps and an apple',
      'Leftover rice with chicken and broccoli',
      'Lentil soup and 2 slices of sourdough',
      'Burrito with hot sauce, no onions',
      'Falafel wrap & hummus',
      'Sushi with soy sauce, edamame',
      'Chicken noodle soup and crackers',
    ],
    dinner: [
      'Salmon with rice and peas',
      'Spaghetti bolognese, parmesan and a side salad',
      'Roast chicken, potatoes and carrots',
      'Tofu stir fry with rice and sauce',
      'Half a pizza and a beer',
      'Chicken curry with rice and naan',
      'Mac and cheese with broccoli',
      'Steak, fries and a glass of red wine',
      'Tacos with guacamole and hot sauce',
    ],
    snack: ['An apple', 'Two squares of dark chocolate', 'handful of almonds', 'Cookies and tea'],
    drink: ['Coffee', 'Green tea', 'A cup of coffee', 'Peppermint tea'],
    suspect: ['Large latte', 'Latte', 'Latte and a croissant'],
    places: ['Office canteen', 'Station café', 'The park'],
    notes: ['Had to leave a meeting', 'Slept badly', 'Stressful morning'],
  },
  ko: {
    breakfast: [
      '토스트랑 계란 두 개',
      '요거트에 그래놀라, 블루베리',
      '밥, 미역국, 김치',
      '바나나 하나랑 삶은 계란',
      '고구마하고 사과 반 개',
      '베이글에 크림치즈',
    ],
    lunch: [
      '김치찌개랑 밥 한 공기',
      '비빔밥, 된장국',
      '닭가슴살 샐러드에 드레싱',
      '김밥이랑 라면 먹음',
      '제육볶음, 상추, 밥',
      '돈까스에 소스, 우동',
      '쌀국수 고수 빼고',
      '순두부찌개와 밥, 김치',
    ],
    dinner: [
      '고등어구이, 밥, 김치',
      '된장찌개에 밥이랑 계란말이',
      '삼겹살 2인분하고 상추',
      '치킨이랑 맥주 한 잔',
      '카레라이스, 깍두기',
      '떡볶이랑 순대',
      '연어 샐러드',
      '불고기와 잡채, 밥',
    ],
    snack: ['사과 한 개', '아몬드 한 줌', '귤 세 개', '초콜릿 두 조각'],
    drink: ['아메리카노', '녹차', '아메리카노 한 잔', '보리차'],
    suspect: ['라떼', '라떼 한 잔', '라떼랑 크루아상'],
    places: ['구내식당', '역 앞 분식집', '공원'],
    notes: ['회의 중에 나옴', '잠을 설침', '아침부터 긴장함'],
  },
};

/** Words that matter to a gut, kept in front of the food: 매운 닭발 is not 닭발. */
export const QUALITIES = `
매운 매콤한 매콤 얼큰한 얼큰 디카페인 제로 무설탕 무가당 저당 저염 저지방 무지방 고단백 락토프리
글루텐프리 무알콜 논알콜 비건 아이스 튀긴 구운 삶은 찐 볶은 데친 말린 절인 훈제 생 반숙 플레인 순살
맑은
`;

/** The qualities that are also said after the food: 콜라 제로. */
export const TRAILING_QUALITIES = `제로 디카페인 무가당 저지방 락토프리 무알콜`;

/** Dishes named after the meat, fish, vegetable or sauce before them: 연어 덮밥. */
export const SAVOURY_HEADS = `
볶음 구이 조림 무침 찜 튀김 부침 절임 말이 생채 냉채 초무침 장아찌 겉절이 장조림 강정 꼬치 숙회 나물
전 쌈 찌개 전골 탕 국밥 해장국 죽 덮밥 볶음밥 비빔밥 솥밥 주먹밥 김밥 삼각김밥 초밥 도시락 정식 백반
국수 칼국수 쌀국수 막국수 수제비 우동 라멘 소바 짬뽕 떡볶이 만두 불고기 두루치기 주물럭 까스 카츠
돈까스 카레 커리 라이스 오므라이스 파스타 스파게티 리조또 필라프 그라탕 피자 버거 스테이크 스프 스튜
오믈렛 스크램블 샐러드 포케 샌드위치 산도 파니니 토스트 베이글 랩 롤 부리또 타코 볼 치킨 소시지 소스
드레싱 칩 즙 회 사리 커틀릿 샤브샤브 나베 수육 돈카츠
`;

/** Dishes and drinks named after the fruit or flavour before them: 망고 빙수. */
export const SWEET_HEADS = `
주스 스무디 에이드 쉐이크 라떼 프라페 프라푸치노 차 티 즙 음료 케이크 타르트 파이 머핀 스콘 쿠키
마카롱 도넛 와플 베이글 식빵 아이스크림 빙수 푸딩 젤리 잼 청 시럽 바 칩 샐러드 드레싱 파우더 가루
콜드브루 밀크티 하이볼 팝콘 사탕 캔디 크로플 크루아상 휘낭시에 마들렌 브라우니 젤라또 샤베트
팬케이크 크레페 양갱 모찌 찹쌀떡 인절미 탕후루 콩포트 퓨레 스프레드
`;

/** Dishes and drinks that also lend their name to another: 불고기 피자, 녹차 아이스크림. */
export const SAVOURY_FILLINGS = `
김치 묵은지 치킨 불고기 제육 닭갈비 떡갈비 스테이크 함박 카레 육회 훈제오리 훈제연어 참치마요
에그마요 까르보나라 알리오올리오 봉골레 라구 고르곤졸라 마르게리타 나물 양념 후라이드 뿌링클
황금올리브 포테이토 파인애플
`;
export const SWEET_FILLINGS = `
녹차 홍차 얼그레이 캐모마일 페퍼민트 루이보스 히비스커스 자스민 모카 밀크 콜드브루 요거트 토마토
당근 케일 비트 양배추 생강 쑥 홍삼 두유
`;

/** Left out of a dish as often as vegetables and sauces are. */
export const TOPPINGS = `치즈 베이컨 햄 버터 땅콩 깨 김가루`;

/** An unlisted word that ends in one of these is a dish. Longer endings come from the lists. */
export const DISH_SYLLABLES = `국 탕 밥 죽 찜 빵 떡 즙 묵 쌈 젓 칩 잼 콩 귤 닭 햄`;

/** These turn a food into something else: 치킨집, 밥솥. */
export const NON_FOOD_ENDINGS = `
집 가게 식당 전문점 본점 반점 매장 숍 샵 마트 시장 골목 거리 공장 천국 나라 마을 회관 학교 센터 공원
카페 역 솥 값 냄새 자리 약속 생각 사진 기계 머신 쿠폰 기프티콘 파티 타임 알레르기 알러지 님 네 맛 향
호점 지점 주점 상회 댁 데이 시간 요일 운동 모임 회사 사람 메뉴 식단 길 날 때 녘 실 관 철 기간 시즌
방학 휴가 여행 대회
`;

/** Foods spelt like a commoner word: before, night, went, thing, I. */
export const MOSTLY_OTHER_WORDS = `전 밤 간 게 난 마 티 랩 롤`;

/** Foods spelt like another word: belly, car, while, going. */
export const SOMETIMES_OTHER_WORDS = `배 차 김 감`;

/** After a food these add nothing to it: 라면 국물. */
export const PARTS_OF_A_DISH = `국물 건더기 육수 토핑 고명`;

// Words that show a food to be only talked about.

/** How the words begin that say why a trip to eat came to nothing. */
export const OBSTACLES = `
닫 없 길어 길길래 품절 매진 소진 마감 휴무 휴업 폐업 브레이크 만석 떨어 팔려 팔렸 망했 실패 허탕
포기 결국
`;

/** Finding none of these is no obstacle: 웨이팅 없어서. */
export const CROWDS = `
웨이팅 대기 줄 사람 손님
`;

/** How the words begin that say what a food would do: 마시면 설사해서. */
export const ILL_EFFECTS = `
설사 배탈 배아 아프 아파 쓰리 쓰려 속쓰 더부룩 체하 체해 가스 변비 복통 살찌 살찔 살쪄 두드러기
`;

/** What follows is usual, and may not be true of today. */
export const HABITS = `
평소 원래 보통 항상 늘 맨날 매일 매번 주로
`;

/** What follows is still to be eaten. */
export const LATER = `
내일 모레 이따 이따가 나중 주말
`;

/** A food before these only says which kind. */
export const ABOUT_A_FOOD = `
가게 전문점 골목 공장 냄새 광고 영상 쿠폰
`;

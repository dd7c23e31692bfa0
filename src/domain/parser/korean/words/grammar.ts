/** Particles that join two foods. */
export const JOINERS = `와 과 랑 이랑 하고 이나 나 에 에다 에다가 이며`;

/** Words that join two foods from a place of their own. */
export const CONJUNCTIONS = `그리고 및 또는 혹은 글고 그리구 플러스 겸 앤`;

export const PARTICLES = `
이 가 은 는 을 를 도 만 만을 만은 의 로 으로 로는 으로는 로도 으로도 론 으론 에는 엔 에도 에만 에서
에서는 에서도 에선 서 에게 한테 께서 부터 까지 까지만 마다 보다 처럼 밖에 씩 씩만 쯤 쯤에 경 경에 째
짜리 들 들과 들이 들이랑 들하고 들은 들을 들도 용 용으로 표 산 식 이라도 라도 와는 과는 랑은 이랑은
이다 다 임 입니다 이야 야 이요 요 이에요 예요 에요 이지 인데 이고 이라 이라서 라서 이지만 뿐 이었다
였다 이었고 였고 이었어 였어 이었어요 였어요 이었음 였음 이었는데 였는데 이었습니다 였습니다 이라는
라는 만요 도요 이구 이구요 구요 고요 이고요 죠 이죠 이네요 네요 이라길래 라길래
`;

/** A particle has one form after a final consonant and another after a vowel. */
export const AFTER_CONSONANT = `이 은 을 과`;
export const AFTER_VOWEL = `가 는 를 와 랑 나 다 야 서`;

export const NUMBERS = `
한 두 세 네 다섯 여섯 일곱 여덟 아홉 열 열두 스무 한두 두세 두어 서너 너댓 대여섯 몇 반 여러 일 이
삼 십 이십 삼십 오십 백 백오십 이백 이백오십 삼백 사백 오백
`;

export const COUNTERS = `
개 그릇 공기 접시 인분 잔 컵 병 캔 팩 봉 봉지 조각 쪽 장 줄 알 판 마리 모 통 줌 주먹 입 모금 숟갈
숟가락 스푼 큰술 작은술 티스푼 수저 젓가락 국자 스쿱 점 토막 덩이 덩어리 송이 꼬치 포 피스 대접 사발
뚝배기 근 그램 그람 키로 킬로 리터 미리 밀리 칼로리 샷 세트 박스 상자 움큼 톨 정 가지 종 끼 회분 인
개입 볼 바퀴 큰공기 큰스푼 종이컵 보틀 꼬집 방울 쌈 개반 슬라이스 바구니 트레이 인용
`;

/** Counted like food, but never food. */
export const OTHER_COUNTERS = `
시 시간 분 초 일 월 년 주 달 번 회 차 일차 주차 원 천원 만원 명 층 보 살 배 단계 호 교시 번째 년째
`;

export const AMOUNTS = `
하나 둘 셋 넷 조금 쪼금 쪼끔 약간 살짝 소량 절반 반반 듬뿍 잔뜩 가득 왕창 한가득 곱빼기 곱배기 정도
가량 대자 중자 소자 라지 레귤러 미디엄 스몰 톨 그란데 벤티 사이즈 세트 셋트 단품 추가 리필 조각 한입
작은공기 큰공기 큰컵 작은컵 소컵 대용량 더블 하프 한상 일인분 이인분 삼인분 쪼가리 부스러기 자투리
꼬다리 싱글 파인트 쿼터 점보
`;

/** The food before these was left out of something that was eaten. */
export const WITHOUT = `
빼 뺀 뺐 뺌 없 없이 대신 대신에 말고 제외 제외하 제외한 아니 아닌 건져내 골라내 빼달 빼주 빼줘 빼먹
빼놓 빼버리 빼버렸 빠진 무첨가
`;

/** The food before these was not eaten at all. */
export const SKIPPED = `
굶 거르 걸러 걸렀 거름 참고 참았 참음 참는 참아 참기 끊 패스 패스하 패스함 패스했 스킵 스킵하 스킵함
스킵했 생략 생략하 생략함 생략했 포기 포기하 포기함 포기했 건너뛰 건너뜀 금지 품절 품절이 자제 피하
피했 버렸 버림 버리 취소 취소하 거절 거절하 거절함 거절했 구경만 손도 입도 입에도 생각만 알레르기
알러지
`;

/** The food before these was only wanted or planned. */
export const WISHES = `
싶 땡기 땡겨 땡겼 땡긴 땡김 당기 당겨 당겼 당긴 생각나 생각났 생각난 예정 계획 고민 고민하 고민했 뻔
먹고프 먹고파 먹고픈 먹을까 마실까 시킬까 먹을래 마실래 먹어야 마셔야 먹으려 마시려 시키려 먹을려
먹을라 먹을걸 마실걸 먹자 마시자 먹을거 먹을것 뻔하 뻔했 뻔함 먹을지 마실지 먹을거야 먹기로 마시기로
시키기로 거야 거임 거다 거예요 겁니다 건데
`;

/** Borrowed from English, and so before the food: 노양파. */
export const NO = `노`;

export const NOT = `안 못`;
export const NOT_AFTER_VERB = `
않 못하 못했 못함 못해 말아 말자 말았 말고 말기 말라
`;

/** With these, "did not eat" means "ate only some": 반밖에 못 먹음. */
export const PARTLY = `
밖에 다 많이 별로 거의 얼마 잘 제대로 더
`;

// A stem is listed with its 아/어 form where that is spelt differently (마시, 마셔). The forms that
// only add a final consonant (마신, 마실, 마심, 마셨) are made from those two.

/** Eating, drinking, cooking and ordering: what comes before is a food. */
export const EATING_VERBS = `
먹 머금 머거 먹엇 묵었 묵음 처먹 마시 마셔 마셧 드시 드셔 들이키 들이켜 때우 때워 떼우 떼워 해치우 해치워
즐기 즐겨 맛보 맛봐 씹 뜯 곁들이 곁들여 넣 얹 올리 올려 뿌리 뿌려 바르 발라 찍 섞 비비 비벼 말아 싸 타
끓이 끓여 굽 구워 볶 삶 쪄 튀기 튀겨 데치 데쳐 데우 데워 부치 부쳐 무쳐 깎 갈아 썰 만들 만든 만듦 차려
시키 시켜 들어가 챙기 챙겨 나눠 얻어 집어 조지 조져 때리 때려 사 사오 사와 사다 해먹 나오 나와
`;

/** Nouns that say the same, alone or with 하다: 섭취, 섭취했다. */
export const EATING_NOUNS = `
섭취 흡입 폭식 과식 완식 순삭 뚝딱 냠 냠냠 호로록 드링킹 원샷 주문 포장 배달 테이크아웃 복용 시식 해결
해장 마무리 먹방 입가심
`;

export const OTHER_VERBS = `
하 해 되 돼 있 맛있 맛없 맛나 재밌 좋 싫 괜찮 같 많 적 작 크 커 가 오 와 보 봐 주 줘 주시 주셔 받 자 나
나가 다녀오 다녀와 들르 들러 만나 일어나 끝나 끝내 마치 마쳐 지나 놀 쉬 걷 걸어 뛰 달리 달려 앉 읽 씻
남 남기 남겨 늦 바쁘 바빠 귀찮 힘들 힘든 졸리 졸려 아프 아파 고프 고파 배고프 배고파 배부르 배불러
부르 불러 배아프 배아파 쓰리 쓰려 체하 체해 토하 토해 맵 매워 짜 달 싱거워 춥 추워 덥 더워 모르 몰라
그러 그래 비싸 터지 터져 차서 찼 느끼 느껴 알려 적어 기다리 기다려 막히 막혀 타고 싸우 싸워
`;

export const VERB_ENDINGS = `
다 당 따 어 아 여 요 용 욤 영 엉 었 았 였 엇 앗 겠 고 구 서 음 슴 은 는 을 던 게 기 지 죠 네 넹 니 나 냐 며
면 으면 으며 면서 으면서 니까 으니 으니까 는데 은데 데 지만 더니 다가 길래 느라 습니다 니다 습니당 도 야
러 으러 려 려고 라 더라 거든 잖아 자마자 듯 거 걸 건 줘 버렸 버림 버리 버려 봄 봤 본 줌 준 줬
`;

/** An unlisted word that ends in one of these is a verb, an adjective or an adverb. */
export const SURE_VERB_ENDINGS = `
하다 이다 되다 니다 프다 쁘다 르다 지다 리다 어요 아요 해요 네요 세요 에요 예요 나요 까요 군요 죠 는데
은데 한데 인데 던데 지만 면서 어서 아서 해서 워서 라서 려서 져서 가서 와서 고서 니까 려고 더니 다가 길래
느라 도록 으면 하면 되면 다면 하며 하게 하니 하러 하기 하지 하는 되는 있는 없는 다는 다고 라고 스러운
로운 거운 가운 러운 적인 적으로 같은 한 된 던 함 됨 할 될 해 돼 히 듯 줘 냐 잖아 거든 구나 더라
`;

import { diaryOf, readingOf } from '@test/aReading';

const loose = (latte, rice, egg) =>
  diaryOf([latte, 6, rice], [egg, 4, rice, 4], [latte, 7, rice], [egg, 4, rice, 3], [latte, 6]);
const constipated = (cheese, apple, bread) =>
  diaryOf(
    [apple, 3],
    [bread],
    [cheese],
    [bread],
    [cheese, 1],
    [cheese],
    [bread, 2],
    [apple, bread, 3],
  );
const fine = (rice, egg, tea) => diaryOf([rice, 4, egg, tea], [rice, 3, egg, tea], [rice, 4]);
const threeEntries = (toast, latte) => diaryOf([toast, latte, 6]);

describe('a whole reading in English', () => {
  it('is written for someone loose', async () => {
    expect(readingOf(await loose('latte', 'rice', 'egg'))).toMatchInlineSnapshot(`
"Before bad days
All 3 movements that followed latte were loose, about 3 hours later. Of the 4 that followed other meals, none was loose.

Not before them
The next movement was always normal after rice (4 movements) and egg (2 movements).

What to try next
This is little to go on, and could be chance. See whether the Map agrees about latte. If it is a food you can do without, skip it for a few days and compare.

What was read
This covers 9 meals and 7 movements, from Thu 5 Mar to Mon 9 Mar. Of the movements, 4 were normal and 3 were loose. Each meal is matched with the first movement in the next 48 hours."
`);
  });

  it('is written for someone constipated', async () => {
    expect(readingOf(await constipated('cheese', 'apple', 'bread'))).toMatchInlineSnapshot(`
"Before bad days
Both movements that followed cheese were hard, 3 to 27 hours later. Of the 2 that followed other meals, none was hard.

Not before them
The next movement was always normal after apple (2 movements).

What to try next
This is little to go on, and could be chance. See whether the Map agrees about cheese. If it is a food you can do without, skip it for a few days and compare. There are no drinks here, so log those too for a fuller picture.
No movement is logged for 3 days in a row. If there was none, that is worth telling a doctor. Settings has a PDF to take along.

What was read
This covers 9 meals and 4 movements, from Mon 2 Mar to Mon 9 Mar. Of the movements, 2 were normal and 2 were hard. There were 4 days with meals but no movement, up to 3 in a row. Each meal is matched with the first movement in the next 48 hours."
`);
  });

  it('is written for someone who is fine', async () => {
    expect(readingOf(await fine('rice', 'egg', 'tea'))).toMatchInlineSnapshot(`
"Before bad days
No movement was loose or hard, so there is nothing to trace back.

Not before them
The next movement was always normal after rice (3 movements), tea and egg (2 movements each).

What to try next
Nothing here points to a food to change. Keep logging, so that if a bad day comes you have these to compare it with.

What was read
This covers 7 meals and 3 movements, from Sat 7 Mar to Mon 9 Mar. Every movement was normal. Each meal is matched with the first movement in the next 48 hours."
`);
  });

  it('is written for someone with three entries', async () => {
    expect(readingOf(await threeEntries('toast', 'latte'))).toMatchInlineSnapshot(`
"Too little to go on
Each meal is matched with the first movement in the next 48 hours. There is only one such movement here. It takes at least 3 to compare foods, so this reading names none.

What to try next
Log each meal and each movement for a few more days, then run this again.

What was read
This covers 2 meals and 1 movement on Mon 9 Mar. The movement was loose."
`);
  });
});

describe('a whole reading in Korean', () => {
  it('is written for someone loose', async () => {
    expect(readingOf(await loose('라떼', '밥', '계란'), 'ko')).toMatchInlineSnapshot(`
"불편한 날 전에 먹은 것
라떼 다음의 배변 3번은 모두 묽은 변이었고, 약 3시간 뒤에 나왔어요. 다른 식사 다음에는 4번 중 한 번도 그렇지 않았어요.

괜찮았던 것
밥(배변 4번), 계란(배변 2번) 다음의 첫 배변은 매번 보통 변이었어요.

다음에 해 볼 일
횟수가 적어서 우연일 수도 있어요. 음식 지도에서도 그런지 확인해 보세요. 안 먹어도 되는 음식이라면 며칠만 라떼 없이 지내며 비교해 보세요.

살펴본 기록
3월 5일 (목)부터 3월 9일 (월)까지의 식사 9번, 배변 7번을 살펴봤어요. 배변은 보통 변 4번, 묽은 변 3번이었어요. 식사마다 48시간 안의 첫 배변을 짝지어 봐요."
`);
  });

  it('is written for someone constipated', async () => {
    expect(readingOf(await constipated('치즈', '사과', '빵'), 'ko')).toMatchInlineSnapshot(`
"불편한 날 전에 먹은 것
치즈 다음의 배변 2번은 모두 딱딱한 변이었고, 3~27시간 뒤에 나왔어요. 다른 식사 다음에는 2번 중 한 번도 그렇지 않았어요.

괜찮았던 것
사과(배변 2번) 다음의 첫 배변은 매번 보통 변이었어요.

다음에 해 볼 일
횟수가 적어서 우연일 수도 있어요. 음식 지도에서도 그런지 확인해 보세요. 안 먹어도 되는 음식이라면 며칠만 치즈 없이 지내며 비교해 보세요. 음료 기록이 없으니 마신 것도 함께 적어 보세요.
3일 동안 배변 기록이 없어요. 실제로 변을 보지 못했다면 의사와 상담해 보세요. 설정에서 진료용 PDF를 만들 수 있어요.

살펴본 기록
3월 2일 (월)부터 3월 9일 (월)까지의 식사 9번, 배변 4번을 살펴봤어요. 배변은 보통 변 2번, 딱딱한 변 2번이었어요. 식사만 있고 배변 기록이 없는 날이 4일 있었고, 길게는 3일 동안 이어졌어요. 식사마다 48시간 안의 첫 배변을 짝지어 봐요."
`);
  });

  it('is written for someone who is fine', async () => {
    expect(readingOf(await fine('밥', '계란', '녹차'), 'ko')).toMatchInlineSnapshot(`
"불편한 날 전에 먹은 것
묽거나 딱딱한 변이 없어서 되짚어 볼 음식도 없어요.

괜찮았던 것
밥(배변 3번), 녹차, 계란(각각 배변 2번) 다음의 첫 배변은 매번 보통 변이었어요.

다음에 해 볼 일
이번 기록에는 바꿔 볼 만한 음식이 없어요. 계속 기록해 두면 속이 불편한 날이 생겼을 때 지금과 비교할 수 있어요.

살펴본 기록
3월 7일 (토)부터 3월 9일 (월)까지의 식사 7번, 배변 3번을 살펴봤어요. 배변은 모두 보통 변이었어요. 식사마다 48시간 안의 첫 배변을 짝지어 봐요."
`);
  });

  it('is written for someone with three entries', async () => {
    expect(readingOf(await threeEntries('토스트', '라떼'), 'ko')).toMatchInlineSnapshot(`
"아직 기록이 적어요
식사마다 48시간 안의 첫 배변을 짝지어 봐요. 그런 배변이 아직 1번뿐이에요. 음식을 비교하려면 3번은 있어야 해서 이번에는 특정 음식을 꼽지 않았어요.

다음에 해 볼 일
며칠 더 식사와 배변을 빠짐없이 기록한 뒤 다시 해설을 받아 보세요.

살펴본 기록
3월 9일 (월)의 식사 2번, 배변 1번을 살펴봤어요. 그 한 번은 묽은 변이었어요."
`);
  });
});

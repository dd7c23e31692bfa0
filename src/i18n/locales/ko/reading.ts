import type { reading as english } from '../en/reading';
import { findings } from './findings';

export const reading: typeof english = {
  findings,
  scopeLabel: '해설 범위',
  scope: { last30: '최근 기록 30건', sixMonths: '6개월' },
  where: {
    last30: '이 휴대폰에서 계산해요. 아무것도 보내지 않아요.',
    sixMonths: '비공개 클라우드 AI 모델이 작성해요. 보낼 내용을 먼저 확인하고 동의할 수 있어요.',
  },
  obstacle: {
    noEntries: '식사나 배변을 기록하면 해설을 받을 수 있어요.',
    noRecentEntries: '최근 6개월 동안의 기록이 없어요.',
    noServer: '이 버전에는 연결된 서버가 없어서 6개월 해설을 쓸 수 없어요.',
    switchedOff: '6개월 해설은 데이터를 보내는 기능이라 직접 켜야 쓸 수 있어요.',
  },
  openSettings: '설정 열기',
  run: '해설 받기',
  running: '해설을 만드는 중…',
  runningHint: '길면 30초쯤 걸려요. 그동안 다른 화면을 봐도 돼요.',
  ready: '해설이 준비됐어요',
  failed: '지금은 해설을 받을 수 없어요',
  failedHint: '이전 해설은 그대로 있어요. 연결을 확인하거나 잠시 후 다시 시도해 주세요.',
  question: {
    before: '불편한 날 전에 먹은 것',
    notBefore: '괜찮았던 것',
    tryNext: '다음에 해 볼 일',
  },
  entries_one: '기록 {{count}}건',
  entries_other: '기록 {{count}}건',
  source: { last30: '이 휴대폰에서 계산했어요', sixMonths: 'AI가 쓴 글이라 틀릴 수 있어요' },
  covered: '살펴본 기록',
  sixMonthsCovered: '{{first}}부터 {{last}}까지의 요약과 최근 14일의 기록을 읽었어요.',
  disclaimer:
    '진단이 아니에요. 시간 순서를 보여 줄 뿐 원인을 알려 주지는 않아요. 걱정되는 증상은 의사와 상담하세요.',
  deleteLabel: '{{when}} 해설 삭제',
  deleteQuestion: {
    title: '이 해설을 삭제할까요?',
    message: '식사와 배변 기록은 그대로 남아요.',
    confirm: '삭제',
    cancel: '취소',
  },
  empty: {
    title: '내 기록을 쉬운 말로',
    hint: '불편한 날 전에 먹은 것, 괜찮았던 것, 다음에 해 볼 일을 알려 드려요. 요청할 때만 만들어요.',
  },
  consent: {
    title: '이 내용을 보낼까요?',
    where: '아무것도 저장하지 않는 Afterfork 서버를 거쳐 비공개 클라우드 AI 모델로 보내요.',
    summary_one: '기록한 {{count}}일의 요약',
    summary_other: '기록한 {{count}}일의 요약',
    summaryDetail: '유형별·증상별 횟수, 음식 최대 10가지의 수치',
    entries_one: '최근 14일의 기록 {{count}}건',
    entries_other: '최근 14일의 기록 {{count}}건',
    entriesDetail: '시간, 음식 이름, 유형, 색깔, 목록에서 고른 증상',
    kept: '보내지 않는 것',
    keptDetail:
      '사진, 장소, 건강 데이터, 메모, 식사에 적은 원문. 앱이 모르는 음식 이름은 번호로 바꿔 보내요.',
    show: '보낼 내용 그대로 보기',
    hide: '보낼 내용 접기',
    agree: '동의하고 보내기',
  },
};

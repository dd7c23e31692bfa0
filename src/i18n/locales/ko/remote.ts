import type { remote as english } from '../en/remote';

export const remote: typeof english = {
  title: '선택 기능',
  offUntilChosen: '직접 켜기 전에는 꺼져 있어요',
  placeLookup: {
    title: '식사 장소 기록',
    sends: '장소 이름을 찾으려고 사진의 좌표를 한 번 보내요',
  },
  cloudPhoto: { title: '클라우드 사진 인식', sends: '인식할 식사 사진 한 장만 보내요' },
  sixMonthReading: {
    title: '6개월 해설',
    sends: '매번 동의를 받고 요약과 14일치 기록을 보내요',
  },
  whereItGoes:
    '아무것도 저장하지 않는 Afterfork 서버를 거쳐요. 장소 이름 © OpenStreetMap contributors.',
  noServer: '이 버전에는 연결된 서버가 없어서 이 기능들을 쓸 수 없고, 아무것도 보내지 않아요.',
};

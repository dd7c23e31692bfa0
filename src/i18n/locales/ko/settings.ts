import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  private: { title: '기록은 이 휴대폰에만 있어요', detail: '계정, 광고, 이용 정보 수집 없음' },
  yourData: '내 데이터',
  report: '진료용 PDF',
  about: 'Afterfork',
  version: '버전 {{version}}',
  shortcuts: '위젯, 음성, 바로가기',
  disclaimer:
    'Afterfork는 시간 순서를 보여 줄 뿐 원인을 알려 주거나 진단하지 않아요. 변에 피가 섞일 때, 변이 검거나 회백색일 때, 체중이 줄 때, 증상이 걱정되거나 계속될 때는 의사와 상담하세요.',
  licences: {
    title: '오픈소스 라이선스',
    material: '글꼴, 아이콘, 데이터',
    placeNames: '장소 이름',
    libraries: '라이브러리',
  },
  privacy: {
    title: '개인정보 보호',
    stays: '휴대폰에만 남는 것',
    leaves: '내가 선택할 때만 보내는 것',
    diary: {
      title: '내 기록',
      detail: '식사, 배변, 해설은 이 휴대폰에만 저장돼요. 계정도, 광고도, 이용 정보 수집도 없어요.',
    },
    backups: {
      title: '클라우드 백업 제외',
      detail:
        'iCloud와 Google 백업에 들어가지 않아요. 휴대폰을 잃어버리거나 앱을 지우면 직접 만든 백업 파일로만 되살릴 수 있어요.',
    },
    photos: {
      title: '사진',
      detail:
        '위치 같은 촬영 정보를 지운 작은 사본을 사진 보관함과 따로 저장해요. 배변 사진은 누르기 전까지 가려 두고, 사진 인식에는 보내지 않아요.',
    },
    health: {
      title: '건강 데이터',
      detail:
        '허용하면 걸음 수, 운동, 수면, 체중을 읽어 기록 옆에 보여 줘요. 값을 바꾸거나 서버로 보내지 않아요.',
    },
    files: {
      title: 'PDF, 내보내기, 백업',
      detail:
        '직접 보낸 곳에만 전달돼요. 암호화되지 않아서 파일을 가진 사람은 누구나 읽을 수 있어요.',
    },
    place: {
      title: '식사 장소 기록',
      detail: '장소 이름을 찾기 위해 식사 사진의 좌표를 한 번 보내요.',
    },
    cloudPhoto: {
      title: '클라우드 사진 인식',
      detail: '사진 속 음식을 찾기 위해 그 식사 사진 한 장만 보내요.',
    },
    reading: {
      title: '6개월 해설',
      detail:
        '매번 동의를 받은 뒤 요약과 최근 14일 기록을 보내요. 사진, 장소, 메모, 건강 데이터는 보내지 않아요.',
    },
    voice: {
      title: '음성',
      detail: '음성 비서에게 한 말은 각 회사의 약관에 따라 Apple이나 Google로 전송될 수 있어요.',
    },
    server:
      '서버를 쓰는 세 기능은 직접 켜기 전까지 꺼져 있고, 서버는 아무것도 저장하지 않아요. 설정의 ‘모든 데이터 삭제’로 이 휴대폰의 기록을 모두 지울 수 있어요.',
  },
  language: { title: '언어', system: '시스템 설정', en: 'English', ko: '한국어' },
};

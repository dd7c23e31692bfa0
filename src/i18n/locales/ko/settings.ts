import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  private: { title: '기록은 이 휴대폰에만 있어요', detail: '계정, 광고, 이용 정보 수집 없음' },
  yourData: '내 데이터',
  report: '진료용 PDF',
  about: 'Afterfork',
  version: '버전 {{version}}',
  shortcuts: '위젯, 음성, 바로가기',
  disclaimer:
    'Afterfork는 시간 순서를 보여 줄 뿐 원인을 알려 주거나 진단하지 않아요. 피가 보이거나 변이 검거나 회백색일 때, 체중이 줄 때, 증상이 걱정되거나 계속될 때는 의사와 상담하세요.',
  licences: { title: '오픈소스 라이선스' },
  language: { title: '언어', system: '시스템 설정', en: 'English', ko: '한국어' },
};

import type { health as english } from '../en/health';

export const health: typeof english = {
  title: '건강',
  dailyAverage: '하루 평균',
  metric: { steps: '걸음 수', exerciseMin: '운동', sleepMin: '수면', weightKg: '체중' },
  kilograms: '{{weight}}kg',
  pounds: '{{weight}}lb',
  onDays: '{{total, number}}일 중 {{days, number}}일',
  range: '최저 {{least}}, 최고 {{most}}',
  daysABar: '표시 하나는 {{days}}일의 평균이에요. 데이터가 없는 날은 빼고 계산해요.',
  access: {
    readOnly: '읽기 전용',
    reading: '불러오는 중…',
    detail: '걸음 수, 운동, 수면, 체중을 기록과 함께 보여 줘요',
    grant: '시스템 설정에서 허용하기',
    stays: '건강 데이터는 배변 습관 차트 아래와 캘린더에 나와요. 어디로도 보내지 않아요.',
  },
  appleHealth: {
    name: 'Apple 건강',
    howToGrant:
      '가져온 데이터가 없어요. 설정 › 개인정보 보호 및 보안 › 건강에서 Afterfork를 허용해 주세요.',
    noStore: '이 기기에서는 Apple 건강을 쓸 수 없어요.',
    failed: 'Apple 건강 데이터를 불러오지 못했어요. 스위치를 다시 켜 보세요.',
  },
  healthConnect: {
    name: '헬스 커넥트',
    howToGrant: '가져온 데이터가 없어요. 헬스 커넥트 › 앱 권한에서 Afterfork를 허용해 주세요.',
    noStore: 'Google Play에서 헬스 커넥트를 설치하거나 업데이트한 뒤 다시 켜 주세요.',
    failed: '헬스 커넥트 데이터를 불러오지 못했어요. 스위치를 다시 켜 보세요.',
  },
};

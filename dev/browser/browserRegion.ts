import type { Region } from '@/services/Region';

const SUNDAY_FIRST = ['US', 'CA', 'KR', 'JP'];

export function browserRegion(): Region {
  const { language, region = 'US' } = new Intl.Locale(navigator.language.split('@')[0]).maximize();
  const { hour12 } = new Intl.DateTimeFormat(`${language}-${region}`, {
    hour: 'numeric',
  }).resolvedOptions();

  return {
    language: language === 'ko' ? 'ko' : 'en',
    country: region,
    uses24Hours: !hour12,
    firstWeekday: SUNDAY_FIRST.includes(region) ? 0 : 1,
    usesPounds: region === 'US',
  };
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Diary } from '@/diary/Diary';
import { switchPlaceLookup } from '@/diary/places/placeQueue';
import { changeSettings } from '@/diary/settings';
import { RowCard } from '@/shared/atoms/Card';
import { Footnote } from '@/shared/atoms/Footnote';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { SwitchRow } from '@/shared/components/rows/SwitchRow';
import { useDiaryWrite } from '@/shared/hooks/useDiaryWrite';
import { useServices } from '@/shared/providers/ServicesContext';
import { useSettings } from '@/shared/store/ambient';

const FEATURES = ['placeLookup', 'cloudPhoto', 'sixMonthReading'] as const;

function switchFeature(diary: Diary, feature: (typeof FEATURES)[number], isOn: boolean): void {
  if (feature === 'placeLookup') switchPlaceLookup(diary, isOn);
  else changeSettings(diary, { [feature]: isOn });
}

/** The switches of all that can send anything off the phone. */
export function SendingFeatures(): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings();
  const write = useDiaryWrite();
  const hasServer = useServices().remote !== undefined;

  return (
    <>
      <GroupHeading title={t('remote.title')} summary={t('remote.offUntilChosen')} />
      <RowCard>
        {FEATURES.map((feature) => (
          <SwitchRow
            key={feature}
            title={t(`remote.${feature}.title`)}
            detail={t(`remote.${feature}.sends`)}
            isOn={settings[feature]}
            // One that an earlier build left on can still be switched off.
            isDisabled={!hasServer && !settings[feature]}
            onChange={(isOn) => write((diary) => switchFeature(diary, feature, isOn))}
          />
        ))}
      </RowCard>
      <Footnote>{hasServer ? t('remote.whereItGoes') : t('remote.noServer')}</Footnote>
    </>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportContents } from '@/diary/report/readReportContents';
import type { PhotoChoice } from '@/domain/report/reportPhotos';
import { RowCard } from '@/shared/atoms/Card';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { SwitchRow } from '@/shared/components/rows/SwitchRow';

const KINDS = ['meal', 'movement'] as const;

interface PhotoSwitchesProps {
  counts: ReportContents['photoCounts'];
  choice: PhotoChoice;
  onChange: (choice: PhotoChoice) => void;
}

/** A switch for each kind of photo that the period has. */
export function PhotoSwitches({ counts, choice, onChange }: PhotoSwitchesProps): ReactNode {
  const { t } = useTranslation();
  const kinds = KINDS.filter((kind) => counts[kind] > 0);

  if (kinds.length === 0) return null;
  return (
    <>
      <GroupHeading title={t('report.include')} />
      <RowCard>
        {kinds.map((kind) => (
          <SwitchRow
            key={kind}
            title={t(`report.photos.${kind}`)}
            detail={t('report.photoCount', { count: counts[kind] })}
            isOn={choice[kind]}
            onChange={(isOn) => onChange({ ...choice, [kind]: isOn })}
          />
        ))}
      </RowCard>
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/shared/atoms/Card';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { PageScroll } from '@/shared/components/page/PageScroll';
import { PushedPage } from '@/shared/components/page/PushedPage';
import { RowLayout } from '@/shared/components/rows/RowLayout';
import libraries from '../libraries.json';

export default function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PushedPage title={t('settings.licences.title')}>
      <PageScroll>
        <GroupHeading title={t('settings.licences.material')} />
        <RowCard>
          <RowLayout title="Pretendard" detail="Copyright (c) 2021 Kil Hyung-jin" value="OFL-1.1" />
          <RowLayout title="Ionicons" detail="Copyright (c) Ionic" value="MIT" />
          <RowLayout
            title={t('settings.licences.placeNames')}
            detail="© OpenStreetMap contributors"
            value="ODbL"
          />
        </RowCard>
        <GroupHeading title={t('settings.licences.libraries')} />
        <RowCard>
          {libraries.map(({ name, licence, notice }) => (
            <RowLayout key={name} title={name} detail={notice} value={licence} />
          ))}
        </RowCard>
      </PageScroll>
    </PushedPage>
  );
}

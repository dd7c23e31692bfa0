import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/shared/atoms/Card';
import { Footnote } from '@/shared/atoms/Footnote';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { PageScroll } from '@/shared/components/page/PageScroll';
import { PushedPage } from '@/shared/components/page/PushedPage';
import { FactRow } from '@/shared/components/rows/FactRow';

const GROUPS = [
  {
    title: 'stays',
    topics: [
      { name: 'diary', icon: 'lock-closed-outline' },
      { name: 'backups', icon: 'cloud-offline-outline' },
      { name: 'photos', icon: 'image-outline' },
      { name: 'health', icon: 'heart-outline' },
    ],
  },
  {
    title: 'leaves',
    topics: [
      { name: 'files', icon: 'share-outline' },
      { name: 'place', icon: 'location-outline' },
      { name: 'cloudPhoto', icon: 'camera-outline' },
      { name: 'reading', icon: 'reader-outline' },
      { name: 'voice', icon: 'mic-outline' },
    ],
  },
] as const;

export default function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PushedPage title={t('settings.privacy.title')}>
      <PageScroll>
        {GROUPS.map(({ title, topics }) => (
          <Fragment key={title}>
            <GroupHeading title={t(`settings.privacy.${title}`)} />
            <RowCard>
              {topics.map(({ name, icon }) => (
                <FactRow
                  key={name}
                  icon={icon}
                  title={t(`settings.privacy.${name}.title`)}
                  detail={t(`settings.privacy.${name}.detail`)}
                />
              ))}
            </RowCard>
          </Fragment>
        ))}
        <Footnote>{t('settings.privacy.server')}</Footnote>
      </PageScroll>
    </PushedPage>
  );
}

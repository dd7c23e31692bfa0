import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, RowCard } from '@/shared/atoms/Card';
import { Footnote } from '@/shared/atoms/Footnote';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { PageScroll } from '@/shared/components/page/PageScroll';
import { PushedPage } from '@/shared/components/page/PushedPage';
import { IconWell } from '@/shared/components/rows/IconWell';
import { RowLayout } from '@/shared/components/rows/RowLayout';
import { useServices } from '@/shared/providers/ServicesContext';
import { NumberedSteps } from '../components/NumberedSteps';
import { WidgetPictures } from '../components/WidgetPictures';

export default function ShortcutsScreen(): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices().widgets;
  const { widgets, voice, camera } = t(`outside.${system}`, { returnObjects: true });

  return (
    <PushedPage title={t('settings.shortcuts')}>
      <PageScroll>
        <WidgetPictures />

        <GroupHeading title={t('outside.headings.widgets')} />
        <Card>
          <NumberedSteps steps={widgets.steps} />
        </Card>
        <Footnote>{widgets.note}</Footnote>

        <GroupHeading title={t('outside.headings.voice')} />
        <RowCard>
          {voice.phrases.map(({ say, result }) => (
            <RowLayout
              key={say}
              lead={<IconWell icon="mic-outline" />}
              title={`“${say}”`}
              detail={result}
            />
          ))}
        </RowCard>
        <Footnote>{voice.note}</Footnote>

        <GroupHeading title={t('outside.headings.camera')} />
        <Card>
          <NumberedSteps steps={camera.steps} />
        </Card>
        <Footnote>{camera.note}</Footnote>
      </PageScroll>
    </PushedPage>
  );
}

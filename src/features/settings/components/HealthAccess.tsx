import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowCard } from '@/shared/atoms/Card';
import { ErrorLine } from '@/shared/atoms/ErrorLine';
import { Footnote } from '@/shared/atoms/Footnote';
import { useHealthLink } from '@/shared/components/health/useHealthLink';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { MenuRow } from '@/shared/components/rows/MenuRow';
import { SwitchRow } from '@/shared/components/rows/SwitchRow';
import { useServices } from '@/shared/providers/ServicesContext';
import { space } from '@/shared/theme/tokens';

export function HealthAccess(): ReactElement {
  const { t } = useTranslation();
  const { health } = useServices();
  const { status, isOn, switchOn, switchOff } = useHealthLink();
  const isAsking = status === 'asking';

  return (
    <>
      <GroupHeading
        title={t('health.title')}
        summary={isAsking ? t('health.access.reading') : t('health.access.readOnly')}
      />
      <RowCard>
        <SwitchRow
          title={t(`health.${health.kind}.name`)}
          detail={t('health.access.detail')}
          isOn={isOn}
          isDisabled={isAsking}
          onChange={(isWanted) => (isWanted ? switchOn() : switchOff())}
        />
        {isOn && status === 'empty' && (
          <MenuRow
            title={t('health.access.grant')}
            detail={t(`health.${health.kind}.howToGrant`)}
            onPress={() => health.openSettings()}
          />
        )}
        {(status === 'noStore' || status === 'failed') && (
          <View style={styles.error}>
            <ErrorLine message={t(`health.${health.kind}.${status}`)} />
          </View>
        )}
      </RowCard>
      <Footnote>{t('health.access.stays')}</Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  error: { padding: space.md },
});

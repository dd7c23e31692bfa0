import { Portal } from '@gorhom/portal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/shared/atoms/Text';
import { TextButton } from '@/shared/atoms/TextButton';
import { StandingBadge } from '@/shared/components/map/StandingBadge';
import { Sheet } from '@/shared/components/sheet/Sheet';
import { space } from '@/shared/theme/tokens';

const BADGES = [
  { name: 'consistent', standing: 'oftenLoose', evidence: 'consistent' },
  { name: 'couldBeChance', standing: 'oftenLoose', evidence: 'couldBeChance' },
  { name: 'noClearPattern', standing: 'noClearPattern', evidence: undefined },
  { name: 'fineSoFar', standing: 'fineSoFar', evidence: undefined },
  { name: 'generic', standing: 'generic', evidence: undefined },
] as const;

export function MapGuideButton(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <TextButton label={t('map.guide.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Portal>
          <Sheet title={t('map.guide.title')} onClose={() => setIsOpen(false)}>
            <MapGuide />
          </Sheet>
        </Portal>
      )}
    </>
  );
}

function MapGuide(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.guide}>
      <Text>{t('map.guide.dots')}</Text>
      {BADGES.map(({ name, ...stat }) => (
        <View key={name} accessible style={styles.topic}>
          <View style={styles.badge}>
            <StandingBadge stat={stat} />
            {stat.evidence && (
              <Text size="caption" isStrong>
                {t(`verdict.evidence.${stat.evidence}`)}
              </Text>
            )}
          </View>
          <Text size="caption" tone="muted">
            {t(`map.guide.${name}`)}
          </Text>
        </View>
      ))}
      <Text>{t('map.guide.limits')}</Text>
      <Text isStrong>{t('common.timingNotCause')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { gap: space.lg },
  topic: { gap: space.xs },
  badge: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});

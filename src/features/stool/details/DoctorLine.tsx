import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/shared/atoms/Icon';
import { Text } from '@/shared/atoms/Text';
import { useServices } from '@/shared/providers/ServicesContext';
import { themedStyles } from '@/shared/theme/themed';
import { radius, space } from '@/shared/theme/tokens';

/** Advice, not an error: it is calm, and never stops a save. */
export function DoctorLine(): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const styles = useStyles();
  const advice = t('stool.details.doctor');

  useEffect(() => {
    feedback.announce(advice);
  }, [feedback, advice]);

  return (
    <View style={styles.line}>
      <Icon name="medkit-outline" size={18} />
      <Text size="caption" style={styles.advice}>
        {advice}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: {
    flexDirection: 'row',
    gap: space.sm,
    marginTop: space.md,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: palette.well,
  },
  advice: { flex: 1 },
}));

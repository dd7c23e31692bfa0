import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/shared/atoms/Text';
import { themedStyles } from '@/shared/theme/themed';
import { radius, space } from '@/shared/theme/tokens';

interface NumberedStepsProps {
  steps: string[];
}

export function NumberedSteps({ steps }: NumberedStepsProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="list" style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} role="listitem" accessible style={styles.step}>
          <View style={styles.number}>
            <Text size="caption" isStrong isTight>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.words}>{step}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  steps: { gap: space.md },
  step: { flexDirection: 'row', gap: space.md },
  number: {
    width: space.xl,
    height: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.well,
  },
  words: { flex: 1, alignSelf: 'center' },
}));

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../atoms/Text';
import { space } from '../../theme/tokens';

interface LeadFigureProps extends PropsWithChildren {
  caption: string;
  figure: string;
  unit: string;
}

/** The one large figure that opens a chart's card. Its child, a switch or a badge, sits beside it. */
export function LeadFigure({ caption, figure, unit, children }: LeadFigureProps): ReactElement {
  return (
    <View style={styles.lead}>
      <View accessible style={styles.words}>
        <Text size="caption" tone="muted">
          {caption}
        </Text>
        <View style={styles.figure}>
          <Text size="title" isStrong isTight>
            {figure}
          </Text>
          <Text size="caption" tone="muted">
            {unit}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  lead: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  words: { flexGrow: 1, flexBasis: 110 },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
});

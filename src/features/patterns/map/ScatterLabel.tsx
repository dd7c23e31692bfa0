import type { ReactElement } from 'react';
import type { DotLabel } from '@/domain/map/dotLabels';
import { Text } from '@/shared/atoms/Text';
import { Touchable } from '@/shared/atoms/Touchable';
import { themedStyles } from '@/shared/theme/themed';
import { PLOT_MARGIN } from './ScatterAxes';

const JUSTIFIED = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

interface ScatterLabelProps {
  label: DotLabel;
  onPress: () => void;
}

/** Hidden from a screen reader, which hears the name on the dot. */
export function ScatterLabel({
  label: { stats, box, align },
  onPress,
}: ScatterLabelProps): ReactElement {
  const styles = useStyles();
  const [{ food }, ...others] = stats;

  return (
    <Touchable
      aria-hidden
      tabIndex={-1}
      label={food.name}
      style={[styles.label, box, { justifyContent: JUSTIFIED[align] }]}
      onPress={onPress}
    >
      <Text
        size="small"
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.overLines, styles.name]}
      >
        {food.name}
      </Text>
      {others.length > 0 && (
        <Text size="small" tone="muted" allowFontScaling={false} style={styles.overLines}>
          {` +${others.length}`}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  label: {
    position: 'absolute',
    flexDirection: 'row',
    marginLeft: PLOT_MARGIN.left,
    marginTop: PLOT_MARGIN.top,
  },
  name: { flexShrink: 1 },
  overLines: { backgroundColor: palette.card },
}));

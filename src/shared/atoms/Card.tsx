import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { themedStyles } from '../theme/themed';
import { radius, space } from '../theme/tokens';

/** A padded card, for a chart or some text. */
export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.sides, styles.top, styles.bottom, styles.padded, style]} {...props} />
  );
}

/** A card of a few rows, with a hairline between them. */
export function RowCard({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.sides, styles.top, styles.bottom]}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <View style={styles.rule} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface CardSliceProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card that is too long to draw at once, for a virtualised list. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.sides, isFirst && styles.top, isLast && styles.bottom]}>
      {!isFirst && <View style={styles.rule} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  sides: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  padded: { padding: space.lg, gap: space.md },
  rule: { height: 1, marginHorizontal: space.lg, backgroundColor: palette.hairline },
}));

import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { inTwoRows } from '@/domain/inbox/widgetFace';
import { Icon } from '@/shared/atoms/Icon';
import { Text } from '@/shared/atoms/Text';
import { useDiaryQuery } from '@/shared/hooks/useDiaryQuery';
import { useLanguage } from '@/shared/store/ambient';
import { themedStyles } from '@/shared/theme/themed';
import { radius, space } from '@/shared/theme/tokens';
import { readWidgetFace } from '../readWidgetFace';

/** The two widgets as they would look now, with the user's own drink. */
export function WidgetPictures(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { types, drink, words } = useDiaryQuery(readWidgetFace, useLanguage());

  return (
    <View role="img" accessible aria-label={t('outside.preview')} style={styles.homeScreen}>
      <WidgetFrame title={words.stoolTitle}>
        {inTwoRows(types).map((row) => (
          <View key={row[0].bristol} style={styles.row}>
            {row.map(({ bristol, fill, mark }) => (
              <View key={bristol} style={[styles.tile, { backgroundColor: fill }]}>
                <Text size="heading" isStrong isTight style={{ color: mark }}>
                  {bristol}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </WidgetFrame>
      <WidgetFrame title={words.drinkTitle}>
        <View style={styles.tile}>
          <Icon name="cafe-outline" size={28} />
          <Text isStrong isTight numberOfLines={1} style={styles.inset}>
            {drink ?? words.noDrink}
          </Text>
        </View>
      </WidgetFrame>
    </View>
  );
}

function WidgetFrame({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.widget}>
      <Text size="small" tone="muted" isStrong isTight numberOfLines={1} style={styles.inset}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  homeScreen: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: palette.hairline,
  },
  widget: {
    flex: 1,
    maxWidth: 170,
    height: 150,
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  row: { flex: 1, flexDirection: 'row', gap: space.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: palette.well,
  },
  inset: { padding: space.xs },
}));

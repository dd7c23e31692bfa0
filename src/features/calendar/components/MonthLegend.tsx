import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BANDS, typesIn } from '@/domain/bristol';
import { Text } from '@/shared/atoms/Text';
import { TypeDisc } from '@/shared/components/bristol/TypeMarks';
import { space } from '@/shared/theme/tokens';
import { MealsOnlyDot } from './MealsOnlyDot';

export function MonthLegend(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={t('calendar.legend.spoken')} style={styles.legend}>
      {BANDS.map((band) => (
        <Meaning key={band} name={t(`scale.band.${band}`)}>
          {typesIn(band).map((type) => (
            <TypeDisc key={type} type={type} />
          ))}
        </Meaning>
      ))}
      <Meaning name={t('calendar.legend.onlyMeals')}>
        <MealsOnlyDot />
      </Meaning>
    </View>
  );
}

interface MeaningProps extends PropsWithChildren {
  name: string;
}

function Meaning({ name, children }: MeaningProps): ReactElement {
  return (
    <View style={styles.meaning}>
      <View style={styles.marks}>{children}</View>
      <Text size="small" tone="muted">
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    gap: space.sm,
    paddingTop: space.md,
  },
  meaning: { alignItems: 'center', gap: space.xs },
  marks: { height: space.xl, flexDirection: 'row', alignItems: 'center', gap: 2 },
});

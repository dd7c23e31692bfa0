import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { distinctBy } from '@/domain/collections';
import { ownName, withPhotoFood } from '@/domain/draft/draftFoods';
import { foodKey } from '@/domain/parser/foodName';
import { Chip, CHIP_HEIGHT } from '@/shared/atoms/Chip';
import { ChipCloud } from '@/shared/atoms/ChipGroups';
import { Text } from '@/shared/atoms/Text';
import { GroupHeading } from '@/shared/components/page/GroupHeading';
import { usePalette } from '@/shared/theme/themed';
import { space } from '@/shared/theme/tokens';
import type { MealForm } from '../hooks/useMealForm';
import type { PhotoReadings } from '../hooks/usePhotoReadings';

interface PhotoFoodsProps {
  form: MealForm;
  readings: PhotoReadings;
}

/** The foods seen in the meal's photos. None joins the meal until it is tapped. */
export function PhotoFoods({ form, readings }: PhotoFoodsProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { photos, foods } = form.draft;
  const begun = photos.flatMap(readings.readingsOf);
  const isReading = begun.some(({ state }) => state === 'reading');

  const seen = begun
    .flatMap((reading) => reading.foods)
    .map((name) => ownName(name, form.knownFoods));
  const taken = new Set(['', ...foods.map(({ name }) => foodKey(name))]);
  const offered = distinctBy(seen, foodKey).filter((name) => !taken.has(foodKey(name)));
  const sawNothing = seen.length === 0 && begun.some(({ state }) => state === 'done');

  const questions = photos.flatMap((photo, index) => {
    const left = readings.readersLeft(photo);
    if (left.length === 0) return [];
    const verb = left.includes('cloud') ? 'send' : 'look';
    return (
      <Chip
        key={photo.id}
        icon={verb === 'send' ? 'cloud-upload-outline' : 'sparkles-outline'}
        text={
          photos.length > 1
            ? t(`photos.foods.${verb}Numbered`, { number: index + 1 })
            : t(`photos.foods.${verb}`)
        }
        onPress={() => readings.read(photo)}
      />
    );
  });

  if (offered.length + questions.length === 0 && !isReading && !sawNothing) return null;
  return (
    <View>
      <GroupHeading
        title={t('photos.foods.title')}
        summary={offered.length > 0 ? t('photos.foods.hint') : undefined}
      />
      <ChipCloud>
        {offered.map((name) => (
          <Chip
            key={name}
            icon="add"
            text={name}
            label={t('photos.foods.add', { name })}
            onPress={() => form.edit((draft) => withPhotoFood(draft, name))}
          />
        ))}
        {(isReading || sawNothing) && (
          <View style={styles.status}>
            {isReading && <ActivityIndicator aria-hidden color={palette.muted} />}
            <Text tone="muted" style={styles.words}>
              {isReading ? t('photos.foods.reading') : t('photos.foods.none')}
            </Text>
          </View>
        )}
        {questions}
      </ChipCloud>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
  words: { flexShrink: 1 },
});

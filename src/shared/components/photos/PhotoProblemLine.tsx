import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoProblem } from '@/diary/photos/addPhoto';
import { Chip } from '../../atoms/Chip';
import { ChipCloud } from '../../atoms/ChipGroups';
import { ErrorLine } from '../../atoms/ErrorLine';
import { useServices } from '../../providers/ServicesContext';
import { space } from '../../theme/tokens';

interface PhotoProblemLineProps {
  problem: PhotoProblem | undefined;
}

export function PhotoProblemLine({ problem }: PhotoProblemLineProps): ReactNode {
  const { t } = useTranslation();
  const { feedback } = useServices();

  if (!problem) return null;
  return (
    <View style={styles.problem}>
      <ErrorLine message={t(`photos.problem.${problem}`)} />
      {(problem === 'cameraDenied' || problem === 'placeDenied') && (
        <ChipCloud>
          <Chip
            icon="settings-outline"
            text={t('photos.openSettings')}
            onPress={feedback.openSystemSettings}
          />
        </ChipCloud>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { gap: space.sm, paddingTop: space.sm },
});

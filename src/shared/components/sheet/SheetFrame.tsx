import {
  BottomSheetFooter,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GlyphButton } from '../../atoms/GlyphButton';
import { Text } from '../../atoms/Text';
import { useProvided } from '../../providers/useProvided';
import { themedStyles } from '../../theme/themed';
import { GUTTER, radius, space } from '../../theme/tokens';
import { SheetContext } from './SheetContext';

export function SheetSurface({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.surface]} />;
}

export function SheetHead(): ReactElement {
  const { t } = useTranslation();
  const { title, subtitle, onClose } = useProvided(SheetContext);
  const styles = useStyles();

  return (
    <View>
      <View style={styles.grabber} />
      <View style={styles.head}>
        <View style={styles.titles}>
          <Text role="heading" size="heading" isStrong isTight numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text size="caption" tone="muted" isTight>
              {subtitle}
            </Text>
          )}
        </View>
        <GlyphButton
          icon="close"
          label={t('common.close')}
          style={styles.close}
          onPress={onClose}
        />
      </View>
    </View>
  );
}

export function SheetFoot(props: BottomSheetFooterProps): ReactElement {
  const { footer } = useProvided(SheetContext);
  return <BottomSheetFooter {...props}>{footer}</BottomSheetFooter>;
}

const useStyles = themedStyles((palette) => ({
  surface: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: palette.outline,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: GUTTER,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
  titles: { flex: 1 },
  close: { backgroundColor: palette.well },
}));

import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GlyphButton } from '../../atoms/GlyphButton';
import { Text } from '../../atoms/Text';
import { useServices } from '../../providers/ServicesContext';
import { useOverlays } from '../../store/overlays';
import { themedStyles } from '../../theme/themed';
import { radius, space } from '../../theme/tokens';

/** Shows what `notify` was told, at the top, where the keyboard cannot cover it. */
export function NoticeBanner(): ReactNode {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const notice = useOverlays((overlays) => overlays.notice);
  const dismiss = useOverlays((overlays) => overlays.dismissNotice);

  useEffect(() => {
    if (notice) feedback.announce(notice);
  }, [feedback, notice]);

  if (!notice) return null;
  return (
    <Animated.View entering={FadeInUp} style={[styles.banner, { top: insets.top }]}>
      <Text role="alert" tone="onInk" style={styles.message}>
        {notice}
      </Text>
      <GlyphButton icon="close" label={t('common.dismiss')} tone="onInk" onPress={dismiss} />
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.card,
    backgroundColor: palette.ink,
  },
  message: { flex: 1, paddingVertical: space.lg },
}));

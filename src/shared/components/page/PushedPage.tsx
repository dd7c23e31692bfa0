import { useRouter } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GlyphButton } from '../../atoms/GlyphButton';
import { Text } from '../../atoms/Text';
import { themedStyles } from '../../theme/themed';
import { space } from '../../theme/tokens';
import { ActionFooter } from './ActionFooter';

interface PushedPageProps extends PropsWithChildren {
  title: string;
  /** A form is left by a cross, and any other page by a back arrow. */
  isForm?: boolean;
  /** A button at the end of the title's line. */
  action?: ReactNode;
  /** The main action, which stays above the keyboard. */
  footer?: ReactNode;
}

/** A page over the tabs. Its content brings its own scrolling and gutter. */
export function PushedPage({
  title,
  isForm,
  action,
  footer,
  children,
}: PushedPageProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[styles.page, { paddingTop: insets.top, paddingBottom: footer ? 0 : insets.bottom }]}
    >
      <View style={styles.head}>
        <GlyphButton
          icon={isForm ? 'close' : 'chevron-back'}
          label={isForm ? t('common.close') : t('common.back')}
          onPress={() => router.back()}
        />
        <Text role="heading" size="heading" isStrong isTight numberOfLines={2} style={styles.fill}>
          {title}
        </Text>
        {action}
      </View>
      {/* The keyboard covers the home bar, so the room kept for that is given back. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footer ? -insets.bottom : 0}
        style={styles.fill}
      >
        <View style={styles.fill}>{children}</View>
        {footer && <ActionFooter>{footer}</ActionFooter>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
  },
  fill: { flex: 1 },
}));

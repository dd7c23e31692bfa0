import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { useFieldReveal } from '../../hooks/useFieldReveal';
import { useKeyboardPutAway } from '../../hooks/useKeyboardPutAway';
import { themedStyles } from '../../theme/themed';
import { GUTTER, space } from '../../theme/tokens';
import { ActionFooter } from '../page/ActionFooter';
import { SheetContext, type SheetParts } from './SheetContext';
import { SheetFoot, SheetHead, SheetSurface } from './SheetFrame';
import { useCoverPage } from './SheetHost';

const FADE_MS = 150;

interface SheetProps extends SheetParts, PropsWithChildren {
  /** A sheet with unsaved changes cannot be pulled away, so that `onClose` can ask first. */
  hasChanges?: boolean;
}

/**
 * The one sheet shape. It is open while it is mounted. Put the component that renders it inside
 * @gorhom/portal's `<Portal>`, with any typed text as that component's own state: a portal passes
 * props on one render late, which breaks Hangul input.
 */
export function Sheet({ hasChanges, footer, children, ...parts }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scroll = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);
  useFieldReveal(scroll, content);
  useBackButton(parts.onClose);
  useCoverPage();
  // The library notices only a keyboard that rises after the sheet has opened.
  const isKeyboardAway = useKeyboardPutAway();

  // The footer floats over the content, which leaves that much room at its end.
  const [footerHeight, setFooterHeight] = useState(0);
  const measuredFooter = (
    <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
      <ActionFooter>{footer}</ActionFooter>
    </View>
  );

  if (!isKeyboardAway) return null;
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={parts.title}
      entering={FadeIn.duration(FADE_MS)}
      exiting={FadeOut.duration(FADE_MS)}
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={parts.onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={[StyleSheet.absoluteFill, styles.scrim]}
        onPress={parts.onClose}
      />
      <SheetContext value={{ ...parts, footer: measuredFooter }}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top + space.sm}
          enablePanDownToClose={!hasChanges}
          keyboardBlurBehavior="restore"
          backgroundComponent={SheetSurface}
          handleComponent={SheetHead}
          footerComponent={footer ? SheetFoot : undefined}
          onClose={parts.onClose}
        >
          <BottomSheetScrollView
            ref={scroll}

            keyboardShouldPersistTaps="handled"
          >
            <View
              ref={content}
              collapsable={false}
              style={[styles.content, { marginBottom: footer ? footerHeight : insets.bottom }]}
            >
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </SheetContext>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  content: { paddingHorizontal: GUTTER, paddingBottom: space.lg },
}));

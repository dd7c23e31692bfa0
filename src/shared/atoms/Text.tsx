import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { usePalette } from '../theme/themed';
import { textSizes, TIGHT_TEXT_SCALE, typeface } from '../theme/tokens';

export type Tone = 'ink' | 'muted' | 'onInk';

interface TextProps extends NativeTextProps {
  size?: keyof typeof textSizes;
  tone?: Tone;
  isStrong?: boolean;
  /** For text whose room cannot grow with the phone's text size. */
  isTight?: boolean;
  /** For numbers that stand in a column or change in place. */
  isFigure?: boolean;
}

export function Text({
  size = 'label',
  tone = 'ink',
  isStrong,
  isTight,
  isFigure,
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  const look: TextStyle = {
    color: palette[tone],
    fontFamily: isStrong ? typeface.strong : typeface.regular,
    fontVariant: isFigure ? ['tabular-nums'] : undefined,
  };

  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={isTight ? TIGHT_TEXT_SCALE : undefined}
      style={[textSizes[size], look, style]}
      {...props}
    />
  );
}

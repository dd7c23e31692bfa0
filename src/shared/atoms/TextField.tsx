import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { SheetContext } from '../components/sheet/SheetContext';
import { themedStyles, usePalette } from '../theme/themed';
import { radius, space, textSizes, typeface } from '../theme/tokens';
import { ErrorLine } from './ErrorLine';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  /** What a screen reader says. */
  label: string;
  error?: string;
}

export function TextField({ label, error, style, ...props }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet rises above the keyboard only for its own kind of input.
  const Input = use(SheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <View style={styles.field}>
      <Input
        aria-label={label}
        placeholderTextColor={palette.muted}
        cursorColor={palette.ink}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          style,
        ]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
      <ErrorLine message={error} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: space.sm },
  input: {
    minHeight: 48,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    color: palette.ink,
    fontFamily: typeface.regular,
    fontSize: textSizes.body.fontSize,
  },
  multiline: { minHeight: 84, maxHeight: 180, textAlignVertical: 'top' },
  focused: { borderColor: palette.ink },
}));

import { type ReactNode, type Ref, useState } from 'react';
import {
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { Row } from './Layout';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing, typography } from '../../theme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bordered input of a `TextField` or a `SearchField`. */
export function TextInput({
  hasError,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextInputProps) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Row
      style={[
        styles.box,
        { backgroundColor: colors.background.card, borderColor: colors.border.control },
        isFocused && { borderColor: colors.accent.stroke },
        hasError && { borderColor: colors.danger.stroke },
        !trailing && styles.boxWithoutTrailing,
      ]}
    >
      {leading}
      <NativeTextInput
        maxFontSizeMultiplier={2}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.text.tertiary}
        cursorColor={colors.accent.stroke}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text.primary },
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: spacing.md, borderRadius: radii.control, borderWidth: 1 },
  boxWithoutTrailing: { paddingRight: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
});

import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { textStyles, useTheme } from '@/theme';

export interface ThemedTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** An input with the theme's text style and no frame. Forms use `TextField`. */
export function ThemedTextInput({ style, ...props }: ThemedTextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  return (
    <TextInput
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const { fontFamily, fontSize } = textStyles.body;

const styles = StyleSheet.create({
  // No lineHeight: on iOS it moves the text of a single-line input off centre.
  input: { fontFamily, fontSize, outlineWidth: 0, outlineStyle: 'solid' },
});

import { colors, fontFamilies, radius, space } from '@stickleaf/tokens';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { surfaces } from '../layout/surfaces';
import { Icon, type IconName } from './icon';

interface Props extends Omit<TextInputProps, 'style' | 'onBlur'> {
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({ label, icon, trailing, ...rest }: Props): ReactNode {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[surfaces.card, styles.field, focused && styles.focused]}>
      {icon && <Icon name={icon} size={20} color="quiet" />}
      <TextInput
        aria-label={label}
        autoComplete="off"
        cursorColor={colors.accent}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.quiet}
        {...rest}
        onFocus={(event) => {
          setFocused(true);
          rest.onFocus?.(event);
        }}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 16,
    borderRadius: radius.soft,
  },
  focused: { borderColor: colors.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    color: colors.text,
    fontFamily: fontFamilies.body,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

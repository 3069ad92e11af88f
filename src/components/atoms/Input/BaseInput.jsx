import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useTranslation } from '../../../i18n/useTranslation';
import { useTheme } from '../../../theme';
import { Icon } from '../Icon/Icon';
import { MAX_FONT_SCALE, Text } from '../Text/Text';
import { useStyles } from './styles';

export function BaseInput({
  icon,
  prefix,
  suffix,
  trailing,
  large,
  invalid,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        invalid && styles.invalid,
        inputProps.editable === false && styles.readOnly,
        style,
      ]}
    >
      {icon && (
        <View style={inputProps.multiline && styles.multilineIcon}>
          <Icon name={icon} color={isFocused ? 'primary' : 'textSecondary'} />
        </View>
      )}
      {prefix && <Text style={styles.affix}>{prefix}</Text>}
      <TextInput
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.primary}
        // iOS number pads have no Return key. React Native adds a button, by default in English.
        inputAccessoryViewButtonLabel={t(inputProps.enterKeyHint === 'next' ? 'next' : 'done')}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[styles.input, large && styles.large, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {suffix && <Text style={styles.affix}>{suffix}</Text>}
      {trailing}
    </View>
  );
}

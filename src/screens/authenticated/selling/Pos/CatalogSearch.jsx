import { useState } from 'react';
import { Keyboard, TextInput, View } from 'react-native';

import { Icon, InputButton, MAX_FONT_SCALE, Row } from '../../../../components';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useTheme } from '../../../../theme';
import { useStyles } from './styles';

/** A search field the size of a chip, which expands while it has the focus or a text. */
export function CatalogSearch({ value, onChange, fullWidth }) {
  const { t } = useTranslation('pos');
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isActive = isFocused || value !== '';
  const isExpanded = isActive || fullWidth;

  function handleClear() {
    onChange('');
    Keyboard.dismiss();
  }

  return (
    <Row
      gap="none"
      style={[
        styles.search,
        isExpanded && styles.expandedSearch,
        fullWidth && styles.fullWidthSearch,
      ]}
    >
      <View style={styles.searchIcon}>
        <Icon name="search-outline" size={18} />
      </View>
      <TextInput
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        accessibilityLabel={t('grid.search')}
        placeholder={isExpanded ? t('grid.search') : ''}
        placeholderTextColor={colors.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        hitSlop={7}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.searchInput}
      />
      {isActive && (
        <InputButton
          icon="close-circle"
          accessibilityLabel={t('common:clearText')}
          onPress={handleClear}
        />
      )}
    </Row>
  );
}

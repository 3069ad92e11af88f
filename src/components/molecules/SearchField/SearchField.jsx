import { useTranslation } from '../../../i18n/useTranslation';
import { Input } from '../../atoms/Input/Input';
import { InputButton } from '../../atoms/Input/InputButton';

export function SearchField({ value, onChange, placeholder, ...inputProps }) {
  const { t } = useTranslation();
  const clearButton = (
    <InputButton
      icon="close-circle"
      accessibilityLabel={t('clearText')}
      onPress={() => onChange('')}
    />
  );

  return (
    <Input
      icon="search-outline"
      value={value}
      onChangeText={onChange}
      placeholder={placeholder}
      accessibilityLabel={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={value !== '' && clearButton}
      {...inputProps}
    />
  );
}

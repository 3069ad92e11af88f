import { useState } from 'react';

import { LIMITS, RULES } from '../../domain/limits';
import { useTranslation } from '../../i18n/useTranslation';
import { BaseInput } from '../atoms/Input/BaseInput';
import { InputButton } from '../atoms/Input/InputButton';
import { FieldFrame } from './FieldFrame';
import { getReturnKeyProps } from './getReturnKeyProps';
import { useField } from './useField';

export function TextField({ control, name, rules, label, hint, flex, onSubmit, ...inputProps }) {
  const { inputRef, value, onChange, onBlur, error } = useField({ control, name, rules });

  return (
    <FieldFrame label={label} hint={hint} error={error} flex={flex}>
      <BaseInput
        ref={inputRef}
        accessibilityLabel={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={Boolean(error)}
        {...(!inputProps.multiline && getReturnKeyProps(onSubmit))}
        {...inputProps}
      />
    </FieldFrame>
  );
}

export function NameField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('name')}
      icon="person-outline"
      rules={RULES.name}
      autoCapitalize="words"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function EmailField(fieldProps) {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('email')}
      placeholder={t('emailPlaceholder')}
      icon="mail-outline"
      rules={RULES.email}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function PasswordField({ isNew, ...fieldProps }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const purposeProps = isNew
    ? {
        rules: RULES.newPassword,
        autoComplete: 'new-password',
        hint: t('password.hint', { limit: LIMITS.minPasswordLength }),
      }
    : { rules: RULES.required, autoComplete: 'current-password' };

  return (
    <TextField
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <InputButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          accessibilityLabel={isVisible ? t('password.hide') : t('password.show')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...purposeProps}
      {...fieldProps}
    />
  );
}

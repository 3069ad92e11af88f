import { Switch } from 'react-native';

import { useTheme } from '../../../theme';
import { ListRow } from '../ListRow/ListRow';

export function SwitchRow({ value, onChange, disabled, ...rowProps }) {
  const { colors } = useTheme();

  return (
    <ListRow
      {...rowProps}
      action={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          thumbColor={colors.switchThumb}
          activeThumbColor={colors.switchThumb}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
        />
      }
    />
  );
}

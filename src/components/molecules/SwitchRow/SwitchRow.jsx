import { useRef } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '../../../theme';
import { acceptTap } from '../../atoms/Touchable/tapFilter';
import { ListRow } from '../ListRow/ListRow';

export function SwitchRow({ value, onChange, disabled, ...rowProps }) {
  const { colors } = useTheme();
  // A change event has no position, so the touch that precedes it decides whether it counts.
  const isTouchIgnoredRef = useRef(false);

  function handleTouchStart(event) {
    isTouchIgnoredRef.current = !acceptTap(event);
  }

  function handleValueChange(nextValue) {
    if (!isTouchIgnoredRef.current) onChange(nextValue);
    isTouchIgnoredRef.current = false;
  }

  return (
    <ListRow
      {...rowProps}
      action={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onTouchStart={handleTouchStart}
          onValueChange={handleValueChange}
          disabled={disabled}
          thumbColor={colors.switchThumb}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
        />
      }
    />
  );
}

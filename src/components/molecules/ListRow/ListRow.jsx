import { View } from 'react-native';

import { useTheme } from '../../../theme';
import { Icon } from '../../atoms/Icon/Icon';
import { IconTile } from '../../atoms/IconTile/IconTile';
import { Row } from '../../atoms/Row/Row';
import { Text } from '../../atoms/Text/Text';
import { Touchable } from '../../atoms/Touchable/Touchable';
import { useStyles } from './styles';

/**
 * `leading` is drawn in place of the icon tile, and `trailing` beneath `value`. `action` is a control
 * beside the row, outside its press area, so that a screen reader reaches both.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  name,
  number,
  tone,
  leading,
  value,
  valueColor,
  trailing,
  action,
  onPress,
  destructive,
  selected,
  hideChevron,
  ...touchableProps
}) {
  const { hasLargeText } = useTheme();
  const styles = useStyles();
  const isStacked = hasLargeText && value != null;
  const hasTile = Boolean(icon || name) || number != null;
  const hasEnd = value != null || Boolean(trailing);

  const content = (
    <>
      {leading}
      {hasTile && (
        <IconTile
          icon={icon}
          name={name}
          number={number}
          tone={destructive ? 'danger' : tone}
          size={number == null ? 40 : 46}
        />
      )}
      <View style={isStacked ? styles.stackedBody : styles.body}>
        <View style={!isStacked && styles.texts}>
          <Text variant="label" color={destructive ? 'danger' : 'title'} numberOfLines={3}>
            {title}
          </Text>
          {Boolean(subtitle) && <Text variant="meta">{subtitle}</Text>}
        </View>
        {hasEnd && (
          <View style={isStacked ? styles.stackedEnd : styles.end}>
            {value != null && (
              <Text variant="label" color={valueColor}>
                {value}
              </Text>
            )}
            {trailing}
          </View>
        )}
      </View>
      {onPress && !hasEnd && !action && !hideChevron && (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      )}
    </>
  );

  return (
    <Row gap="md" style={selected && styles.selected}>
      {onPress ? (
        <Touchable
          aria-selected={selected}
          onPress={() => onPress()}
          style={styles.row}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action}
    </Row>
  );
}

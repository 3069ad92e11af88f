import { View } from 'react-native';

import { Icon } from '../../atoms/Icon/Icon';
import { IconTile } from '../../atoms/IconTile/IconTile';
import { Row } from '../../atoms/Row/Row';
import { Touchable } from '../../atoms/Touchable/Touchable';
import { ListRowBody } from './ListRowBody';
import { useStyles } from './styles';

/**
 * `leading` is drawn in place of the icon tile, and `trailing` beneath `value`. `action` is a control
 * beside the row, outside its press area, so that a screen reader reaches both. With
 * `hasLongSubtitle`, the subtitle continues beneath `value`.
 */
export function ListRow({
  title,
  subtitle,
  hasLongSubtitle,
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
  const styles = useStyles();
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
      <ListRowBody
        title={title}
        titleColor={destructive ? 'danger' : 'title'}
        subtitle={subtitle}
        hasLongSubtitle={hasLongSubtitle}
        value={value}
        valueColor={valueColor}
        trailing={trailing}
      />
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
          style={[styles.row, styles.fill]}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={[styles.row, styles.fill]}>{content}</View>
      )}
      {action}
    </Row>
  );
}

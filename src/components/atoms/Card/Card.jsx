import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { Divider } from '../Divider/Divider';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

function insertDividers(children) {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={child.key}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

/** With `rows`, each child is a list row, and a divider separates it from the next. */
export function Card({ onPress, selected, rows, style, children, ...viewProps }) {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    rows ? styles.rows : styles.padded,
    selected && styles.selected,
    style,
  ];
  const content = rows ? insertDividers(children) : children;

  if (onPress) {
    return (
      <Touchable aria-selected={selected} onPress={onPress} style={cardStyle} {...viewProps}>
        {content}
      </Touchable>
    );
  }
  return (
    <View style={cardStyle} {...viewProps}>
      {content}
    </View>
  );
}

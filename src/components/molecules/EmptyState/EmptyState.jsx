import { View } from 'react-native';

import { Button } from '../../atoms/Button/Button';
import { IconTile } from '../../atoms/IconTile/IconTile';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';

export function EmptyState({ icon, title, message, action, tone = 'primary', compact, children }) {
  const styles = useStyles();

  return (
    <View style={[styles.container, compact && styles.compact]}>
      <IconTile icon={icon} tone={tone} size={compact ? 56 : 104} />
      <Text
        role="heading"
        variant={compact ? 'label' : 'heading'}
        style={[styles.text, !compact && styles.title]}
      >
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant={compact ? 'meta' : 'body'} color="textSecondary" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button size={compact ? 'small' : 'large'} style={styles.button} {...action} />}
      {children}
    </View>
  );
}

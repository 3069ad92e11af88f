import { Column, IconTile, Text } from '../../components';
import { useStyles } from './styles';

/** The icon and the sentence above an account form. */
export function Introduction({ icon, text }) {
  const styles = useStyles();

  return (
    <Column align="center" style={styles.introduction}>
      <IconTile icon={icon} size={72} />
      <Text align="center" color="textSecondary">
        {text}
      </Text>
    </Column>
  );
}

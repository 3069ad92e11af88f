import { View } from 'react-native';

import { Card } from '../../atoms/Card/Card';
import { Gradient } from '../../atoms/Gradient/Gradient';
import { Icon } from '../../atoms/Icon/Icon';
import { Text } from '../../atoms/Text/Text';
import { HeaderAction } from '../HeaderAction/HeaderAction';
import { useStyles } from './styles';

export function SectionCard({ title, icon, action, rows, style, children }) {
  const styles = useStyles();

  return (
    <View style={style}>
      <Gradient style={styles.band}>
        {icon && <Icon name={icon} size={18} color="onGradient" />}
        <Text flex role="heading" variant="label" color="onGradient" style={styles.title}>
          {title}
        </Text>
        {action && <HeaderAction compact {...action} />}
      </Gradient>
      <Card rows={rows} style={styles.body}>
        {children}
      </Card>
    </View>
  );
}

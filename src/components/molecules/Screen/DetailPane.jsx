import { joinDetails } from '../../../domain/text';
import { Button } from '../../atoms/Button/Button';
import { Column } from '../../atoms/Column/Column';
import { Row } from '../../atoms/Row/Row';
import { Text } from '../../atoms/Text/Text';
import { ScreenBody } from './ScreenBody';
import { useStyles } from './styles';

/** Takes the place of a Screen or a Sheet for a record that is shown beside its list. */
export function DetailPane({ title, subtitle, action, footer, refresh, children }) {
  const styles = useStyles();

  const heading = (
    <Row style={styles.paneHeading}>
      <Column flex gap="none">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {Boolean(subtitle) && <Text variant="meta">{joinDetails([subtitle].flat())}</Text>}
      </Column>
      {action && <Button variant="outline" size="small" {...action} />}
    </Row>
  );

  return (
    <ScreenBody toolbar={heading} footer={footer} refresh={refresh}>
      {children}
    </ScreenBody>
  );
}

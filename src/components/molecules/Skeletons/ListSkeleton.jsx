import { useTranslation } from '../../../i18n/useTranslation';
import { Card } from '../../atoms/Card/Card';
import { Column } from '../../atoms/Column/Column';
import { Row } from '../../atoms/Row/Row';
import { Skeleton } from '../../atoms/Skeleton/Skeleton';
import { useStyles } from './styles';

export function ListSkeleton({ rowCount = 6 }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card rows accessible role="progressbar" accessibilityLabel={t('loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <Skeleton width={40} height={40} radius={12} />
          <Column flex gap="sm">
            <Skeleton width="65%" />
            <Skeleton width="40%" height={10} />
          </Column>
          <Skeleton width={64} />
        </Row>
      ))}
    </Card>
  );
}

import { View } from 'react-native';

import { Card, Column, Row, Text } from '../../../../components';
import { formatNumber, formatRupiah } from '../../../../domain/money';
import { listComparisonRows } from '../../../../domain/shifts/shiftFigures';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useStyles } from './styles';

function Cell(textProps) {
  const styles = useStyles();

  return (
    <Text
      adjustsFontSizeToFit
      numberOfLines={1}
      align="right"
      style={styles.figure}
      {...textProps}
    />
  );
}

function ComparisonRow({ labelKey, amount, closingAmount }) {
  const { t } = useTranslation('shifts');
  const styles = useStyles();
  const accessibilityLabel = t('comparison.row', {
    name: t(labelKey),
    amount: formatRupiah(amount),
    closingAmount: formatRupiah(closingAmount),
  });

  return (
    <Row accessible accessibilityLabel={accessibilityLabel}>
      <Text style={styles.figureName}>{t(labelKey)}</Text>
      <Cell color="textSecondary">{formatNumber(closingAmount)}</Cell>
      <Cell variant="label">{formatNumber(amount)}</Cell>
    </Row>
  );
}

export function ComparisonCard({ shift }) {
  const { t } = useTranslation('shifts');
  const styles = useStyles();
  const rows = listComparisonRows(shift);

  if (rows.length === 0) return null;
  return (
    <Card>
      <Column gap="xs">
        <Row aria-hidden>
          <View style={styles.figureName} />
          <Cell variant="meta" weight="bold">
            {t('comparison.atClosing')}
          </Cell>
          <Cell variant="meta" weight="bold">
            {t('comparison.now')}
          </Cell>
        </Row>
        {rows.map((row) => (
          <ComparisonRow key={row.labelKey} {...row} />
        ))}
      </Column>
    </Card>
  );
}

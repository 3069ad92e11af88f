import {
  AmountRow,
  Card,
  Column,
  Divider,
  Icon,
  Pill,
  Row,
  ShareBar,
  Text,
  Touchable,
} from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { COST_LINES, describeMargin, formatProfitPeriod } from '../../../../domain/reports/profit';
import { joinDetails } from '../../../../domain/text';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useStyles } from './styles';

const LINE_TONES = {
  teamPayTotal: 'primary',
  expenseTotal: 'warning',
  productCostTotal: 'neutral',
  feeTotal: 'danger',
  profit: 'success',
};

function LineRow({ line, amount, onOpenLine }) {
  const { t } = useTranslation('profit');
  const styles = useStyles();
  const label = t(`lines.${line}`);

  return (
    <Touchable
      accessibilityLabel={`${label}: ${formatRupiah(amount)}`}
      onPress={() => onOpenLine(line)}
      style={styles.line}
    >
      <Column flex>
        <AmountRow label={label} amount={amount} color="title" dotTone={LINE_TONES[line]} />
      </Column>
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </Touchable>
  );
}

export function ProfitCard({ report, onOpenLine }) {
  const { t, i18n } = useTranslation('profit');
  const isLoss = report.profit < 0;
  const margin = describeMargin(report, t);
  const shares = Object.entries(LINE_TONES).map(([key, tone]) => ({
    key,
    tone,
    value: report[key],
  }));

  return (
    <Card>
      <Column gap="xs">
        <Row wrap justify="space-between">
          <Text variant="meta">
            {joinDetails([
              t(isLoss ? 'loss' : 'profit'),
              formatProfitPeriod(report, i18n.language),
            ])}
          </Text>
          {margin && <Pill label={margin} tone={isLoss ? 'danger' : 'success'} />}
        </Row>
        <Text variant="amount" color={isLoss ? 'danger' : 'title'}>
          {formatRupiah(report.profit)}
        </Text>
      </Column>
      <ShareBar items={shares}>
        <Column gap="none">
          <LineRow line="salesTotal" amount={report.salesTotal} onOpenLine={onOpenLine} />
          <Divider />
          {COST_LINES.map((line) => (
            <LineRow key={line} line={line} amount={-report[line]} onOpenLine={onOpenLine} />
          ))}
        </Column>
      </ShareBar>
    </Card>
  );
}

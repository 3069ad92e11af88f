import { AmountRow, Button, Card, ListRow, Notice, Sheet } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { formatProfitPeriod, listLineRows } from '../../../../domain/reports/profit';
import { useTranslation } from '../../../../i18n/useTranslation';

/** Lists what one line of the profit consists of. `action` leads to where it is changed. */
export function LineDetailSheet({ report, line, action, onClose }) {
  const { t, i18n } = useTranslation('profit');
  const rows = listLineRows(report, line, t);

  function runAction() {
    onClose();
    action.onPress();
  }

  return (
    <Sheet
      title={t(`lines.${line}`)}
      subtitle={formatProfitPeriod(report, i18n.language)}
      footer={action && <Button variant="soft" label={action.label} onPress={runAction} />}
      onClose={onClose}
    >
      <AmountRow total label={t('common:total')} amount={report[line]} />
      {rows.length > 0 && (
        <Card rows>
          {rows.map(({ key, label, value, detail }) => (
            <ListRow key={key} title={label} subtitle={detail} value={formatRupiah(value)} />
          ))}
        </Card>
      )}
      <Notice message={t(`explanations.${line}`)} />
    </Sheet>
  );
}

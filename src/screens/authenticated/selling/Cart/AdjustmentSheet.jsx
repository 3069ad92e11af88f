import { Button, Row, Sheet } from '../../../../components';
import { useTranslation } from '../../../../i18n/useTranslation';

/** A sheet that applies a discount, voucher, points or tip, and removes one that `isApplied`. */
export function AdjustmentSheet({ isApplied, onApply, onRemove, ...sheetProps }) {
  const { t } = useTranslation();

  return (
    <Sheet
      {...sheetProps}
      footer={
        <Row>
          {isApplied && <Button flex variant="dangerSoft" label={t('remove')} onPress={onRemove} />}
          <Button flex label={t('apply')} onPress={onApply} />
        </Row>
      }
    />
  );
}

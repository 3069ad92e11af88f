import {
  Divider,
  FieldFrame,
  SectionCard,
  SegmentedControl,
  SwitchRow,
} from '../../../../components';
import { usePreferences } from '../../../../hooks/preferences';
import { useTranslation } from '../../../../i18n/useTranslation';

const PAPER_WIDTH_OPTIONS = [58, 80].map((value) => ({ value, label: `${value} mm` }));

export function PrintOptionsCard({ printer }) {
  const { t } = useTranslation('printer');
  const { printAfterSale, setPrintAfterSale, setPrinter } = usePreferences();

  return (
    <SectionCard title={t('options')} icon="options-outline">
      <FieldFrame label={t('paperWidth')} hint={t('paperWidthHint')}>
        <SegmentedControl
          options={PAPER_WIDTH_OPTIONS}
          value={printer.paperWidthMm}
          onChange={(paperWidthMm) => setPrinter({ ...printer, paperWidthMm })}
        />
      </FieldFrame>
      <Divider />
      <SwitchRow
        icon="flash-outline"
        title={t('printAfterSale')}
        subtitle={t('printAfterSaleHint')}
        value={printAfterSale}
        onChange={setPrintAfterSale}
      />
    </SectionCard>
  );
}

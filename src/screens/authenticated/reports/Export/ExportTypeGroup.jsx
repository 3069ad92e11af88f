import { Card, RadioRow, SectionLabel } from '../../../../components';
import { useTranslation } from '../../../../i18n/useTranslation';

export function ExportTypeGroup({ label, iconsByType, value, onChange }) {
  const { t } = useTranslation('reports');

  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <Card rows>
        {Object.entries(iconsByType).map(([exportType, icon]) => (
          <RadioRow
            key={exportType}
            icon={icon}
            title={t(`export.types.${exportType}.title`)}
            subtitle={t(`export.types.${exportType}.subtitle`)}
            selected={exportType === value}
            onPress={() => onChange(exportType)}
          />
        ))}
      </Card>
    </>
  );
}

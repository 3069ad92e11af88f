import { useState } from 'react';

import { Button, DateRangeChips, Notice, OfflineNotice, TwoColumns } from '../../../../components';
import { BranchFilterScreen } from '../../../../containers/layout/BranchFilterScreen';
import { joinDetails } from '../../../../domain/text';
import { useBranches } from '../../../../hooks/branches';
import { useShareExport } from '../../../../hooks/reports';
import { useIsOnline } from '../../../../hooks/sync';
import { useDateRange } from '../../../../hooks/useDateRange';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ExportTypeGroup } from './ExportTypeGroup';
import { buildExportRequest, BUSINESS_EXPORT_ICONS, PERIOD_EXPORT_ICONS } from './exportTypes';

export function ExportScreen({ route }) {
  const { t } = useTranslation('reports');
  const { today, formatDateRange } = useDates();
  const branches = useBranches();
  const isOnline = useIsOnline();
  const shareExport = useShareExport();
  const [exportType, setExportType] = useState(route.params?.exportType ?? 'sales');
  const [branchId, setBranchId] = useState(route.params?.branchId ?? null);
  const [range, setRange] = useDateRange('thisMonth', route.params?.range);
  const errorKey =
    shareExport.error?.code === 'timeout' ? 'common:errors.timeout' : 'export.failed';

  function startExport() {
    const title = t(`export.types.${exportType}.title`);
    const branchCode = branches.find(({ id }) => id === branchId)?.code;
    shareExport.mutate(buildExportRequest({ exportType, title, range, branchId, branchCode }));
  }

  return (
    <BranchFilterScreen
      fullWidth
      title={t('export.title')}
      branchId={branchId}
      onBranchChange={setBranchId}
      toolbar={<DateRangeChips value={range} onChange={setRange} today={today} />}
      footer={
        <>
          {!isOnline && <OfflineNotice />}
          {isOnline && shareExport.isError && <Notice tone="danger" message={t(errorKey)} />}
          <Button
            icon="share-outline"
            label={t(exportType === 'everything' ? 'export.submitEverything' : 'export.submit')}
            loading={shareExport.isPending}
            disabled={!isOnline}
            onPress={startExport}
          />
        </>
      }
    >
      <TwoColumns
        left={
          <ExportTypeGroup
            label={joinDetails([t('export.periodFiles'), formatDateRange(range.from, range.to)])}
            iconsByType={PERIOD_EXPORT_ICONS}
            value={exportType}
            onChange={setExportType}
          />
        }
        right={
          <ExportTypeGroup
            label={t('export.businessFiles')}
            iconsByType={BUSINESS_EXPORT_ICONS}
            value={exportType}
            onChange={setExportType}
          />
        }
      />
    </BranchFilterScreen>
  );
}

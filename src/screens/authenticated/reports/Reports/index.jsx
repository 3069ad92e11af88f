import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, DateRangeChips, QueryState, SummarySkeleton } from '../../../../components';
import { BranchFilterScreen } from '../../../../containers/layout/BranchFilterScreen';
import { useReport } from '../../../../hooks/reports';
import { useDateRange } from '../../../../hooks/useDateRange';
import { useDates } from '../../../../hooks/useDates';
import { useRefresh } from '../../../../hooks/useRefresh';
import { ReportCards } from './ReportCards';
import { useStyles } from './styles';

export function ReportsScreen({ navigation }) {
  const { t } = useTranslation('reports');
  const styles = useStyles();
  const { today } = useDates();
  const isScreenFocused = useIsFocused();
  const [range, setRange] = useDateRange('last7Days');
  const [branchId, setBranchId] = useState(null);
  const query = useReport({ ...range, branch: branchId }, { isScreenFocused });
  const refresh = useRefresh(query.refetch);

  return (
    <BranchFilterScreen
      title={t('title')}
      action={{
        label: t('export.title'),
        icon: 'download-outline',
        onPress: () => navigation.navigate('Export', { range, branchId }),
      }}
      branchId={branchId}
      onBranchChange={setBranchId}
      refresh={refresh}
      toolbar={<DateRangeChips value={range} onChange={setRange} today={today} />}
    >
      <QueryState query={query} skeleton={<SummarySkeleton />}>
        {(report) => (
          <Column style={[styles.report, query.isPlaceholderData && styles.previousReport]}>
            <ReportCards report={report} />
          </Column>
        )}
      </QueryState>
    </BranchFilterScreen>
  );
}

import { useIsFocused } from '@react-navigation/native';

import { Column, DateRangeChips, QueryState, SummarySkeleton } from '../../../../components';
import { useReport } from '../../../../hooks/reports';
import { useDateRange } from '../../../../hooks/useDateRange';
import { useDates } from '../../../../hooks/useDates';
import { useRefresh } from '../../../../hooks/useRefresh';
import { ReportScreen } from '../shared/ReportScreen';
import { useExportAction } from '../shared/useExportAction';
import { ReportCards } from './ReportCards';
import { useStyles } from './styles';

export function SalesView(screenProps) {
  const { branchId } = screenProps;
  const styles = useStyles();
  const { today } = useDates();
  const isScreenFocused = useIsFocused();
  const [range, setRange] = useDateRange('last7Days');
  const query = useReport({ ...range, branch: branchId }, { isScreenFocused });
  const refresh = useRefresh(query.refetch);
  const exportAction = useExportAction({ range, branchId });

  return (
    <ReportScreen
      {...screenProps}
      action={exportAction}
      refresh={refresh}
      toolbar={<DateRangeChips value={range} onChange={setRange} today={today} />}
    >
      <QueryState query={query} skeleton={<SummarySkeleton />}>
        {(report) => (
          <Column style={[styles.report, query.isPlaceholderData && styles.previousReport]}>
            <ReportCards report={report} branchId={branchId} />
          </Column>
        )}
      </QueryState>
    </ReportScreen>
  );
}

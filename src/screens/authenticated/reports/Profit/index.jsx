import { useIsFocused } from '@react-navigation/native';

import { Column, DateRangeChips, QueryState, SummarySkeleton } from '../../../../components';
import { useProfitReport } from '../../../../hooks/profit';
import { useDateRange } from '../../../../hooks/useDateRange';
import { useDates } from '../../../../hooks/useDates';
import { useRefresh } from '../../../../hooks/useRefresh';
import { useStyles } from '../Reports/styles';
import { MONTH_PRESETS, useAddExpenseAction } from '../shared/expenses';
import { ReportScreen } from '../shared/ReportScreen';
import { ProfitCards } from './ProfitCards';

export function ProfitView(screenProps) {
  const { branchId } = screenProps;
  const styles = useStyles();
  const { today } = useDates();
  const isScreenFocused = useIsFocused();
  const [range, setRange] = useDateRange('thisMonth');
  const query = useProfitReport({ ...range, branch: branchId }, { isScreenFocused });
  const refresh = useRefresh(query.refetch);
  const addExpenseAction = useAddExpenseAction(branchId);

  return (
    <ReportScreen
      {...screenProps}
      action={addExpenseAction}
      refresh={refresh}
      toolbar={
        <DateRangeChips presets={MONTH_PRESETS} value={range} onChange={setRange} today={today} />
      }
    >
      <QueryState query={query} skeleton={<SummarySkeleton twoColumns />}>
        {(report) => (
          <Column style={[styles.report, query.isPlaceholderData && styles.previousReport]}>
            <ProfitCards
              report={report}
              range={range}
              branchId={branchId}
              isOutdated={query.isPlaceholderData}
            />
          </Column>
        )}
      </QueryState>
    </ReportScreen>
  );
}

import { useIsFocused } from '@react-navigation/native';

import { QueryState, SummarySkeleton, TwoColumns } from '../../../../components';
import { useToday } from '../../../../hooks/reports';
import { useDateRange } from '../../../../hooks/useDateRange';
import { useRefresh } from '../../../../hooks/useRefresh';
import { ReportScreen } from '../shared/ReportScreen';
import { useExportAction } from '../shared/useExportAction';
import { BranchStatusCard } from './BranchStatusCard';
import { FlagsCard } from './FlagsCard';
import { TodaySalesCard } from './TodaySalesCard';

export function TodayView(screenProps) {
  const { branchId } = screenProps;
  const isScreenFocused = useIsFocused();
  const [range] = useDateRange('today');
  const query = useToday(branchId, { isScreenFocused });
  const refresh = useRefresh(query.refetch);
  const exportAction = useExportAction({ range, branchId });

  return (
    <ReportScreen {...screenProps} action={exportAction} refresh={refresh}>
      <QueryState query={query} skeleton={<SummarySkeleton twoColumns />}>
        {(today) => (
          <TwoColumns
            left={<TodaySalesCard today={today} />}
            right={
              <>
                <BranchStatusCard statuses={today.branches} />
                <FlagsCard
                  flags={today.latestFlags}
                  flagCount={today.flagCount}
                  branchId={branchId}
                />
              </>
            }
          />
        )}
      </QueryState>
    </ReportScreen>
  );
}

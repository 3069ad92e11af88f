import { useState } from 'react';

import { SegmentedControl } from '../../../../components';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ProfitView } from '../Profit';
import { TodayView } from '../Today';
import { SalesView } from './SalesView';

// A view passes its props on to ReportScreen.
const VIEWS = { today: TodayView, sales: SalesView, profit: ProfitView };

export function ReportsScreen({ route }) {
  const { t } = useTranslation('reports');
  const [viewName, setViewName] = useState(route.params?.view ?? 'today');
  const [branchId, setBranchId] = useState(null);
  const ReportView = VIEWS[viewName];
  const options = Object.keys(VIEWS).map((value) => ({ value, label: t(`views.${value}`) }));

  return (
    <ReportView
      viewSwitch={<SegmentedControl options={options} value={viewName} onChange={setViewName} />}
      branchId={branchId}
      onBranchChange={setBranchId}
    />
  );
}

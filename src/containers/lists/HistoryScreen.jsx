import { useState } from 'react';

import { useActiveBranch, useBranches } from '../../hooks/branches';
import { usePermission } from '../../hooks/session';
import { AppScreen } from '../layout/AppScreen';
import { BranchFilterScreen } from '../layout/BranchFilterScreen';

/** An Admin starts on all branches (a null `branchId`). A cashier stays on the active branch. */
export function useBranchFilter() {
  const canChoose = usePermission('accessAllBranches');
  const activeBranch = useActiveBranch();
  const branches = useBranches();
  const [branchId, setBranchId] = useState(canChoose ? null : activeBranch.id);
  const spansBranches = branchId === null && branches.length > 1;
  return { branchId, setBranchId, canChoose, spansBranches };
}

/** The screen around a HistoryList. `branchFilter` is the result of `useBranchFilter`. */
export function HistoryScreen({ branchFilter, ...screenProps }) {
  const { branchId, setBranchId, canChoose } = branchFilter;

  if (!canChoose) return <AppScreen scroll={false} {...screenProps} />;
  return (
    <BranchFilterScreen
      scroll={false}
      branchId={branchId}
      onBranchChange={setBranchId}
      {...screenProps}
    />
  );
}

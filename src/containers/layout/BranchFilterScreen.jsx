import { useState } from 'react';

import { OptionSheet } from '../../components';
import { useSortedBranches } from '../../hooks/branches';
import { useBusiness } from '../../hooks/business';
import { useTranslation } from '../../i18n/useTranslation';
import { AppScreen } from './AppScreen';

/** An Admin's AppScreen whose subtitle chooses a branch. A null `branchId` means all branches. */
export function BranchFilterScreen({ branchId, onBranchChange, children, ...screenProps }) {
  const { t } = useTranslation();
  const business = useBusiness();
  const branches = useSortedBranches();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = [
    { value: null, label: t('allBranches'), icon: 'business-outline' },
    ...branches.map(({ id, name, archived }) => ({
      value: id,
      label: name,
      subtitle: archived && t('archived'),
      icon: 'storefront-outline',
    })),
  ];
  const filterProps = branches.length > 1 && {
    subtitle: [options.find(({ value }) => value === branchId)?.label, business.name],
    onSubtitlePress: () => setIsSheetOpen(true),
  };

  return (
    <AppScreen {...screenProps} {...filterProps}>
      {children}
      <OptionSheet
        visible={isSheetOpen}
        title={t('branch')}
        options={options}
        value={branchId}
        onSelect={onBranchChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </AppScreen>
  );
}

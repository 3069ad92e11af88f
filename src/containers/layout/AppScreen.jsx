import { useNavigation } from '@react-navigation/native';

import { Screen } from '../../components';
import { hasPermission } from '../../domain/permissions';
import { useActiveBranch, useAvailableBranches } from '../../hooks/branches';
import { useBusiness } from '../../hooks/business';
import { useCounterActions } from '../../hooks/devices';
import { useCurrentStaff } from '../../hooks/session';
import { SyncBanner } from '../sync/SyncBanner';
import { AccountButton } from './AccountButton';

/**
 * The Screen of a signed-in user: back arrow, branch and business, and the sync banner.
 * `businessWide` omits the branch, for content that applies to all branches. A counter's tabs
 * name the branch and the operator, and a tap there locks the counter for the next one.
 */
export function AppScreen({ subtitle, onSubtitlePress, hideBack, businessWide, ...screenProps }) {
  const navigation = useNavigation();
  const staff = useCurrentStaff();
  const business = useBusiness();
  const branch = useActiveBranch();
  const branches = useAvailableBranches();
  const isTab = navigation.getState().type === 'tab';
  const { lockCounter } = useCounterActions();

  function getSubtitleProps() {
    if (subtitle != null) return { subtitle, onSubtitlePress };
    if (isTab && staff?.isOperator) {
      return { subtitle: [branch?.name, staff.name], onSubtitlePress: lockCounter };
    }
    // Switching closes every stacked screen, so only a tab offers it.
    const canSwitchBranch = isTab && branches.length > 1;
    return {
      subtitle: [!businessWide && branch?.name, business?.name],
      onSubtitlePress: canSwitchBranch
        ? () => navigation.navigate('BranchPicker')
        : onSubtitlePress,
    };
  }

  return (
    <Screen
      {...getSubtitleProps()}
      onBack={isTab || hideBack ? undefined : () => navigation.goBack()}
      headerEnd={isTab && staff && !hasPermission(staff, 'sell') && <AccountButton />}
      banner={<SyncBanner />}
      {...screenProps}
    />
  );
}

import { EmptyState, Notice, RadioRow, SectionCard, useToast } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { joinDetails } from '../../../../domain/text';
import { useActiveBranch, useAvailableBranches } from '../../../../hooks/branches';
import { useBusiness } from '../../../../hooks/business';
import { useSessionActions } from '../../../../hooks/session';
import { usePullToRefresh } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { SignOutButton } from '../shared/SignOutButton';
import { OtherBusinesses } from './OtherBusinesses';

export function BranchPickerScreen({ navigation }) {
  const { t } = useTranslation('account');
  const toast = useToast();
  const business = useBusiness();
  const branches = useAvailableBranches();
  const activeBranch = useActiveBranch();
  const { selectBranch } = useSessionActions();
  const refresh = usePullToRefresh();
  // Until a branch is chosen no other route exists, so Sign out replaces the links to them.
  const firstChoiceProps = {
    hideBack: true,
    banner: null,
    footer: <SignOutButton variant="soft" />,
  };

  function handleSelect(branch) {
    if (branch.id === activeBranch?.id) {
      navigation.goBack();
    } else {
      selectBranch(branch.id).catch(toast.showError);
    }
  }

  return (
    <AppScreen
      title={t('branchPicker.title')}
      subtitle={business.name}
      refresh={refresh}
      {...(!activeBranch && firstChoiceProps)}
    >
      {branches.length === 0 ? (
        <EmptyState
          icon="storefront-outline"
          title={t('branchPicker.emptyTitle')}
          message={t('branchPicker.emptyMessage')}
          action={{
            label: t('branchPicker.checkAgain'),
            icon: 'refresh',
            onPress: refresh.onRefresh,
          }}
        />
      ) : (
        <SectionCard rows icon="storefront-outline" title={t('branchPicker.question')}>
          {branches.map((branch) => (
            <RadioRow
              key={branch.id}
              icon="storefront-outline"
              title={branch.name}
              subtitle={joinDetails([branch.code, branch.address])}
              selected={branch.id === activeBranch?.id}
              onPress={() => handleSelect(branch)}
            />
          ))}
        </SectionCard>
      )}
      {branches.length > 1 && (
        <Notice
          message={activeBranch ? t('branchPicker.switchHint') : t('branchPicker.firstHint')}
        />
      )}
      <OtherBusinesses />
    </AppScreen>
  );
}

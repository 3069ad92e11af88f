import { AppScreen } from '../../../../containers/layout/AppScreen';
import { RecordSections } from '../../../../containers/lists/RecordSections';
import { useBranches } from '../../../../hooks/branches';
import { useTranslation } from '../../../../i18n/useTranslation';
import { BranchCard } from './BranchCard';

export function BranchesScreen({ navigation }) {
  const { t } = useTranslation('branches');
  const branches = useBranches();
  const openForm = (branchId) => navigation.navigate('BranchForm', { branchId });

  return (
    <AppScreen
      businessWide
      title={t('title')}
      scroll={false}
      action={{ label: t('common:add'), icon: 'add', onPress: () => openForm() }}
    >
      <RecordSections
        sections={[
          { title: t('common:active'), records: branches.filter(({ archived }) => !archived) },
          { title: t('common:archived'), records: branches.filter(({ archived }) => archived) },
        ]}
        renderRecord={(branch) => (
          <BranchCard branch={branch} onPress={() => openForm(branch.id)} />
        )}
      />
    </AppScreen>
  );
}

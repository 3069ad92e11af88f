import { useNavigation } from '@react-navigation/native';

import { ListRow, Pill, SectionCard } from '../../components';
import { useActiveBranch } from '../../hooks/branches';
import { useServices } from '../../hooks/services';
import { usePermission } from '../../hooks/session';
import { useBarbers } from '../../hooks/staff';
import { useTranslation } from '../../i18n/useTranslation';

function useSetupSteps() {
  const navigation = useNavigation();
  const branch = useActiveBranch();
  const services = useServices();
  const barbers = useBarbers();

  return [
    {
      name: 'services',
      icon: 'cut-outline',
      isDone: services.some((service) => !service.archived),
      openForm: () => navigation.navigate('ServiceForm'),
    },
    {
      name: 'barbers',
      icon: 'people-outline',
      isDone: barbers.length > 0,
      openForm: () => navigation.navigate('StaffForm', { role: 'barber' }),
    },
    {
      name: 'location',
      icon: 'location-outline',
      isDone: branch.lat !== null,
      openForm: () => navigation.navigate('BranchForm', { branchId: branch.id }),
    },
  ];
}

export function useIsSetupCardShown() {
  const canManageSettings = usePermission('manageSettings');
  const steps = useSetupSteps();
  return canManageSettings && steps.some((step) => !step.isDone);
}

/** Shows an Admin what the active branch still needs before its staff can sell and clock in. */
export function SetupCard() {
  const { t } = useTranslation('account');
  const isShown = useIsSetupCardShown();
  const steps = useSetupSteps();
  const doneCount = steps.filter((step) => step.isDone).length;
  if (!isShown) return null;

  return (
    <SectionCard
      rows
      icon="flag-outline"
      title={t('setup.title')}
      action={{ label: t('setup.progress', { doneCount, stepCount: steps.length }) }}
    >
      {steps.map(({ name, icon, isDone, openForm }) => (
        <ListRow
          key={name}
          icon={icon}
          tone={isDone ? 'success' : 'primary'}
          title={t(`setup.${name}.title`)}
          subtitle={!isDone && t(`setup.${name}.subtitle`)}
          trailing={isDone && <Pill tone="success" icon="checkmark" label={t('common:done')} />}
          onPress={openForm}
        />
      ))}
    </SectionCard>
  );
}

import { useWatch } from 'react-hook-form';

import { ChoiceField, FormCard, MultiChoiceField, Notice } from '../../../../components';
import { listCatalogItems } from '../../../../domain/selling/catalog';
import { useActiveBranch } from '../../../../hooks/branches';
import { useQueueTickets } from '../../../../hooks/queue';
import { useServices } from '../../../../hooks/services';
import { useBarbers } from '../../../../hooks/staff';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useWaitEstimates } from '../shared/useWaitEstimates';

const createOption = ({ id, name }) => ({ value: id, label: name });

function WaitNotice({ control }) {
  const { t } = useTranslation('queue');
  const { today } = useDates();
  const draftTicket = { ...useWatch({ control }), id: 'draft', date: today, status: 'waiting' };
  const wait = useWaitEstimates([...useQueueTickets(), draftTicket]).getWait(draftTicket);

  return (
    wait && <Notice tone="primary" icon="hourglass-outline" message={t('form.wait', { wait })} />
  );
}

export function TicketChoicesCard({ control }) {
  const { t } = useTranslation('queue');
  const branchId = useActiveBranch().id;
  const barbers = useBarbers();
  const services = useServices();
  const serviceOptions = listCatalogItems({ services, stockLevels: [], branchId })
    .filter((item) => item.type === 'service')
    .map(createOption);

  return (
    <FormCard>
      <ChoiceField
        control={control}
        name="barberId"
        label={t('common:roles.barber')}
        options={[{ value: null, label: t('anyBarber') }, ...barbers.map(createOption)]}
      />
      <WaitNotice control={control} />
      {serviceOptions.length > 0 && (
        <MultiChoiceField
          control={control}
          name="serviceIds"
          label={t('form.services')}
          hint={t('form.servicesHint')}
          options={serviceOptions}
        />
      )}
    </FormCard>
  );
}

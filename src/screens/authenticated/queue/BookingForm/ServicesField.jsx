import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Card, ChipRow, FieldFrame, ListRow } from '../../../../components';
import { ItemThumbnail } from '../../../../containers/pictures/ItemPicture';
import { formatRupiah, sumBy } from '../../../../domain/money';
import { listTicketServices } from '../../../../domain/queue/queue';
import { getTicketDuration } from '../../../../domain/queue/waitEstimates';
import { getServicePrice } from '../../../../domain/selling/linePrices';
import { joinDetails } from '../../../../domain/text';
import { useServices } from '../../../../hooks/services';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';

/** Shows prefilled services as one row, which a tap expands into the choice of `offeredServices`. */
export function ServicesField({ control, draft, offeredServices }) {
  const { t } = useTranslation('bookings');
  const { formatDuration } = useDates();
  const [isExpanded, setIsExpanded] = useState(false);
  const chosenServices = listTicketServices(draft, useServices());
  const hasServices = chosenServices.length > 0;
  const { field, fieldState } = useController({
    control,
    name: 'serviceIds',
    rules: { validate: () => draft.serviceIds.length > 0 },
  });
  const summary = joinDetails([
    formatDuration(getTicketDuration(draft, chosenServices)),
    formatRupiah(sumBy(chosenServices, (service) => getServicePrice(service, draft))),
  ]);

  function changeServices(serviceIds) {
    setIsExpanded(true);
    field.onChange(serviceIds);
  }

  if (hasServices && !isExpanded) {
    return (
      <Card rows>
        <ListRow
          leading={<ItemThumbnail item={chosenServices[0]} />}
          title={chosenServices.map(({ name }) => name).join(', ')}
          subtitle={summary}
          onPress={() => setIsExpanded(true)}
        />
      </Card>
    );
  }
  const services = [...offeredServices, ...chosenServices.filter(({ archived }) => archived)];
  return (
    <FieldFrame
      label={t('form.services')}
      hint={hasServices ? summary : services.length === 0 && t('form.noServices')}
      error={fieldState.error && !hasServices && t('form.servicesRequired')}
    >
      <ChipRow
        wrap
        multiple
        options={services.map(({ id, name }) => ({ value: id, label: name }))}
        value={chosenServices.map(({ id }) => id)}
        onChange={changeServices}
      />
    </FieldFrame>
  );
}

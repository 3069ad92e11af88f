import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { ListRow, Pill, SectionCard } from '../../../../components';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { formatRupiah } from '../../../../domain/money';
import { compareNames } from '../../../../domain/text';
import { useStaffList } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { calculateBarberExample, setBarberTerms } from './barberTerms';
import { BarberTermsSheet } from './BarberTermsSheet';

/** Shows what each barber charges and earns under the form's current values. */
export function BarberTermsCard({ control }) {
  const { t } = useTranslation('services');
  const values = useWatch({ control });
  const { field } = useController({ control, name: 'barberPrices' });
  const [editedBarber, setEditedBarber] = useState(null);
  const hasOwnTerms = (staff) => field.value.some(({ staffId }) => staffId === staff.id);
  const barbers = useStaffList()
    .filter((staff) => (staff.active && staff.performsServices) || hasOwnTerms(staff))
    .sort(compareNames);

  function renderRow(barber) {
    const { price, commission } = calculateBarberExample(values, barber);
    return (
      <ListRow
        key={barber.id}
        leading={<StaffAvatar staffId={barber.id} name={barber.name} />}
        title={barber.name}
        subtitle={t('barberTerms.earns', { amount: formatRupiah(commission) })}
        value={formatRupiah(price)}
        trailing={
          hasOwnTerms(barber) ? (
            <Pill tone="primary" icon="create-outline" label={t('barberTerms.own')} />
          ) : (
            <Pill tone="neutral" icon="create-outline" label={t('barberTerms.standard')} />
          )
        }
        onPress={() => setEditedBarber(barber)}
      />
    );
  }

  if (barbers.length === 0) return null;
  return (
    <>
      <SectionCard rows icon="people-outline" title={t('barberTerms.title')}>
        {barbers.map(renderRow)}
      </SectionCard>
      {editedBarber && (
        <BarberTermsSheet
          barber={editedBarber}
          serviceValues={values}
          onApply={(terms) => field.onChange(setBarberTerms(field.value, editedBarber.id, terms))}
          onClose={() => setEditedBarber(null)}
        />
      )}
    </>
  );
}

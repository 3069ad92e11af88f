import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { IconTile, ListRow, Notice, OptionSheet, SectionCard } from '../../../../components';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { formatRupiah } from '../../../../domain/money';
import { describeLines } from '../../../../domain/selling/transactions';
import { useServices } from '../../../../hooks/services';
import { useBranchBarbers } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { SaleFormScreen } from '../shared/SaleFormScreen';
import { useSubmitCorrection } from './useSubmitCorrection';

/** `recorded` is the `{id, name}` of the sale's barber, who may have left the branch since. */
function BarberRow({ title, barbers, recorded, chosenId, isOptional, onSelect }) {
  const { t } = useTranslation('corrections');
  const [isChoosing, setIsChoosing] = useState(false);
  const barberId = chosenId === undefined ? recorded.id : chosenId;
  const getName = (id) =>
    [recorded, ...barbers].find((barber) => barber.id === id)?.name ?? t('barber.none');
  const options = barbers.map(({ id, name }) => ({
    value: id,
    label: name,
    leading: <StaffAvatar staffId={id} name={name} />,
  }));
  const noBarberOption = { value: null, label: t('barber.none'), icon: 'remove', tone: 'neutral' };
  const name = getName(barberId);

  return (
    <>
      <ListRow
        leading={
          barberId ? (
            <StaffAvatar staffId={barberId} name={name} />
          ) : (
            <IconTile icon="remove" tone="neutral" />
          )
        }
        title={title}
        subtitle={
          barberId === recorded.id
            ? name
            : t('barber.replaces', { name, previous: getName(recorded.id) })
        }
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        visible={isChoosing}
        title={title}
        options={isOptional ? [...options, noBarberOption] : options}
        value={barberId}
        onSelect={onSelect}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

/** Returns the barber who took over every line of the tip's barber, if there is one. */
function findTipSuccessorId(sale, barberIdsByLine) {
  const lines = sale.lines.filter((line) => line.barberId === sale.tipBarberId);
  const [barberId, ...otherIds] = new Set(lines.map((line) => barberIdsByLine[line.id]));
  return sale.tipAmount > 0 && barberId && otherIds.length === 0 ? barberId : undefined;
}

export function BarberForm({ sale, title }) {
  const { t } = useTranslation('corrections');
  const barbers = useBranchBarbers(sale.branchId);
  const services = useServices();
  // Only the Admin's own choices are held and sent, so they overwrite no other Admin's.
  const form = useForm({
    defaultValues: { barberIdsByLine: {}, chosenTipBarberId: null, reason: '' },
  });
  const { control, setValue } = form;
  const { barberIdsByLine, chosenTipBarberId } = useWatch({ control });
  const tipBarberId = chosenTipBarberId ?? findTipSuccessorId(sale, barberIdsByLine);

  const submit = useSubmitCorrection(form, sale, () => ({
    lines: Object.entries(barberIdsByLine).map(([id, barberId]) => ({ id, barberId })),
    tipBarberId,
  }));

  return (
    <SaleFormScreen sale={sale} title={title} control={control} onSubmit={submit}>
      <SectionCard rows title={t('barber.question')} icon="cut-outline">
        {sale.lines.map((line) => (
          <BarberRow
            key={line.id}
            title={describeLines([line])}
            barbers={barbers}
            recorded={{ id: line.barberId, name: line.barberName }}
            chosenId={barberIdsByLine[line.id]}
            isOptional={services.find(({ id }) => id === line.serviceId)?.type === 'product'}
            onSelect={(id) => setValue(`barberIdsByLine.${line.id}`, id, { shouldDirty: true })}
          />
        ))}
        {sale.tipAmount > 0 && (
          <BarberRow
            title={t('barber.tip', { amount: formatRupiah(sale.tipAmount) })}
            barbers={barbers}
            recorded={{ id: sale.tipBarberId, name: sale.tipBarberName }}
            chosenId={tipBarberId}
            onSelect={(id) => setValue('chosenTipBarberId', id, { shouldDirty: true })}
          />
        )}
      </SectionCard>
      <Notice message={t('barber.effect')} />
    </SaleFormScreen>
  );
}

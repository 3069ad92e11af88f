import { OptionSheet } from '../../../../components';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { findFirstBarberId, getLineBarbers } from '../../../../domain/selling/cart';
import { describeLines } from '../../../../domain/selling/transactions';
import { useCart, useCartActions } from '../../../../hooks/cart';
import { useBarbers, useStaffName } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';

/** Asks whether the selected barber, who has no line, replaces a barber who has. */
export function WhoServedSheet({ onAnswered, onClose }) {
  const { t } = useTranslation('pos');
  const { barberId, lines } = useCart();
  const { replaceBarber, selectBarber } = useCartActions();
  const name = useStaffName(barberId);
  const creditedBarbers = getLineBarbers(lines, useBarbers());
  const creditedNames = creditedBarbers.map((barber) => barber.name).join(', ');
  const replaceOptions = creditedBarbers.map((barber) => ({
    value: barber.id,
    leading: <StaffAvatar staffId={barberId} name={name} />,
    label: name,
    subtitle: t('whoServed.replace', {
      items: describeLines(lines.filter((line) => line.barberId === barber.id)),
      name: barber.name,
    }),
  }));
  const keepOption = {
    value: null,
    leading: <StaffAvatar staffId={findFirstBarberId(lines)} name={creditedNames} />,
    label: creditedNames,
    subtitle: t('whoServed.keep'),
  };

  function handleSelect(replacedBarberId) {
    if (replacedBarberId) replaceBarber(replacedBarberId, barberId);
    else selectBarber(findFirstBarberId(lines));
    onAnswered();
  }

  return (
    <OptionSheet
      title={t('whoServed.title')}
      subtitle={t('whoServed.subtitle', { name })}
      options={[...replaceOptions, keepOption]}
      onSelect={handleSelect}
      onClose={onClose}
    />
  );
}

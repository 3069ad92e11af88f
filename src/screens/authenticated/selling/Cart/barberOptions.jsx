import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';

export function listBarberOptions(barbers) {
  return barbers.map(({ id, name }) => ({
    value: id,
    label: name,
    leading: <StaffAvatar staffId={id} name={name} />,
  }));
}

/** Only a product may have no barber. */
export function listLineBarberOptions(line, barbers, t) {
  const options = listBarberOptions(barbers);
  return line.type === 'product'
    ? [{ value: null, label: t('pos:cart.noBarber') }, ...options]
    : options;
}

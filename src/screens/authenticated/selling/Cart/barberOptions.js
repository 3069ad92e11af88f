export function listBarberOptions(barbers) {
  return barbers.map(({ id, name }) => ({ value: id, label: name, name }));
}

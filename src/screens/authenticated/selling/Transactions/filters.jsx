import { Button, Chip, ChipRow, FieldFrame, Row, Sheet } from '../../../../components';
import { hasPermission } from '../../../../domain/permissions';
import { canWorkInBranch } from '../../../../domain/team/staffBranches';
import { compareNames } from '../../../../domain/text';
import { useActiveBranch } from '../../../../hooks/branches';
import { usePermission } from '../../../../hooks/session';
import { useStaffList } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { listPaymentMethodOptions } from '../shared/paymentMethods';

export const NO_FILTERS = {
  method: null,
  status: null,
  discounted: null,
  outdatedPriceOnly: null,
  barber: null,
  cashier: null,
};

/** An Admin reads all history, so they can also choose deactivated staff and other branches' staff. */
function useSelectableStaff() {
  const canViewAllSales = usePermission('viewAllSales');
  const branchId = useActiveBranch().id;
  return useStaffList()
    .filter((staff) => canViewAllSales || (staff.active && canWorkInBranch(staff, branchId)))
    .sort(compareNames);
}

/** An option's `activeLabel` replaces its `label` outside the sheet, where it has no heading. */
function useFilterOptions() {
  const { t } = useTranslation('transactions');
  const staffList = useSelectableStaff();

  function listStaffOptions(filterName, isOffered) {
    return staffList.filter(isOffered).map(({ id, name }) => ({
      value: id,
      label: name,
      activeLabel: `${t(`filter.${filterName}`)}: ${name}`,
    }));
  }

  return {
    method: listPaymentMethodOptions(t).map(({ value, label }) => ({ value, label })),
    status: ['paid', 'void'].map((value) => ({ value, label: t(`statuses.${value}`) })),
    discounted: [{ value: true, label: t('filter.discountedOnly') }],
    outdatedPriceOnly: [{ value: true, label: t('outdatedPrice.label') }],
    barber: listStaffOptions('barber', (staff) => staff.performsServices),
    cashier: listStaffOptions('cashier', (staff) => hasPermission(staff, 'sell')),
  };
}

export function FilterSheet({ visible, filters, onChange, onClose }) {
  const { t } = useTranslation('transactions');
  const optionsByName = useFilterOptions();

  return (
    <Sheet
      visible={visible}
      title={t('filter.title')}
      footer={<Button label={t('common:done')} onPress={onClose} />}
      onClose={onClose}
    >
      {Object.entries(optionsByName).map(([name, options]) => (
        <FieldFrame key={name} label={t(`filter.${name}`)}>
          <ChipRow
            wrap
            options={[{ value: null, label: t('common:all') }, ...options]}
            value={filters[name]}
            onChange={(value) => onChange({ ...filters, [name]: value })}
          />
        </FieldFrame>
      ))}
    </Sheet>
  );
}

/** One chip per filter that is set. A tap removes it. */
export function ActiveFilters({ filters, onChange }) {
  const { t } = useTranslation('transactions');
  const optionsByName = useFilterOptions();
  const activeNames = Object.keys(filters).filter((name) => filters[name] !== null);

  if (activeNames.length === 0) return null;
  return (
    <Row wrap>
      {activeNames.map((name) => {
        // A change of role on another phone can take the chosen person off the options.
        const option = optionsByName[name].find(({ value }) => value === filters[name]);
        const label = option?.activeLabel ?? option?.label ?? t(`filter.${name}`);
        return (
          <Chip
            key={name}
            selected
            icon="close"
            label={label}
            accessibilityLabel={t('filter.remove', { name: label })}
            onPress={() => onChange({ ...filters, [name]: null })}
          />
        );
      })}
    </Row>
  );
}

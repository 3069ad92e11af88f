import { translateEnum } from '../../../../domain/enums';
import { formatNumber, formatPercent, formatRupiah } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useBranches } from '../../../../hooks/branches';
import { useServices } from '../../../../hooks/services';
import { useStaffList } from '../../../../hooks/staff';
import { useDates } from '../../../../hooks/useDates';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useBranchTime } from '../shared/useBranchTime';

// The server logs every column, also those that are newer than this app, so names decide formats.
const RUPIAH_FIELD =
  /(allowance|amount|cash|cashOutLimit|commissions|cost|instalment|minimum|minSpend|pay|pointValue|price|total)$/i;
const PERCENT_FIELD = /Pct$/;
const ISO_DATE = /^\d{4}-\d\d-\d\d$/;
const DATE_FIELD = /(date|From|To|Until)$/i;
const INSTANT_FIELD = /(At|^clockIn|^clockOut)$/;
const PICTURE_FIELD = /(logo|picture)Id$/i;
const ENUM_KEY_PATHS = {
  kind: 'vouchers:form.kinds',
  method: 'common:methods',
  role: 'common:roles',
  status: 'activity:statuses',
  type: 'activity:serviceTypes',
};

/** Returns a `{label, text}` for each change of `event`. */
export function useChangeTexts(event) {
  const { t, i18n } = useTranslation('activity');
  const { formatDate } = useDates();
  const { formatMoment } = useBranchTime(event.branchId);
  const recordLists = [useBranches(), useStaffList(), useServices()];

  function getRecordName(recordId) {
    return recordLists.flat().find(({ id }) => id === recordId)?.name ?? t('values.deleted');
  }

  function formatNumberValue(field, value) {
    if (field === 'daysOff') return t(`weekdays.${value}`);
    if (PERCENT_FIELD.test(field)) return formatPercent(value, i18n.language);
    if (RUPIAH_FIELD.test(field)) return formatRupiah(value);
    return Number.isInteger(value) ? formatNumber(value) : String(value);
  }

  function formatTextValue(field, value) {
    if (PERCENT_FIELD.test(field) || RUPIAH_FIELD.test(field)) {
      return formatNumberValue(field, Number(value));
    }
    if (field in ENUM_KEY_PATHS) return translateEnum(t, ENUM_KEY_PATHS[field], value);
    if (field === 'category' && event.type === 'expense_change') {
      return translateEnum(t, 'expenseCategories', value);
    }
    if (/Ids?$/.test(field)) return getRecordName(value);
    if (INSTANT_FIELD.test(field)) return formatMoment(value);
    return DATE_FIELD.test(field) && ISO_DATE.test(value) ? formatDate(value) : value;
  }

  /** An object is a span of opening hours, or amounts by staff id. */
  function formatObjectValue(field, value) {
    if ('weekday' in value) {
      return `${t(`weekdays.${value.weekday}`)} ${value.opens_at}–${value.closes_at}`;
    }
    return Object.entries(value)
      .map(([id, amount]) => `${getRecordName(id)} ${formatValue(field, amount)}`)
      .join(', ');
  }

  function formatValue(field, value) {
    if (value === null) return '';
    if (Array.isArray(value)) return value.map((item) => formatValue(field, item)).join(', ');
    if (typeof value === 'boolean') return t(`values.${value}`);
    if (typeof value === 'number') return formatNumberValue(field, value);
    return typeof value === 'string'
      ? formatTextValue(field, value)
      : formatObjectValue(field, value);
  }

  function formatPictureChange(oldId, newId) {
    if (newId === null) return t('values.deleted');
    return oldId === null ? t('values.added') : t('values.replaced');
  }

  function formatChange({ field, oldValue, newValue, isSecret }) {
    if (isSecret) return t('values.secret');
    if (PICTURE_FIELD.test(field)) return formatPictureChange(oldValue, newValue);
    const values = oldValue === null ? [newValue] : [oldValue, newValue];
    return values.map((value) => formatValue(field, value) || t('values.none')).join(' → ');
  }

  return event.changes.map((change) => ({
    label: joinDetails([t([`fields.${change.field}`, 'otherField']), change.itemName]),
    text: formatChange(change),
  }));
}

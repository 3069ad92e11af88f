import { List, SectionLabel } from '../../components';
import { useDates } from '../../hooks/useDates';

const isDayLabel = (item) => item.isDayLabel === true;
const getId = (record) => record.id;
const getBusinessDate = (record) => record.businessDate;

function insertDayLabels(records, getSectionDate) {
  const sectionDates = records.map(getSectionDate);
  return records.flatMap((record, index) => {
    const businessDate = sectionDates[index];
    const startsDay = businessDate !== sectionDates[index - 1];
    return startsDay ? [{ businessDate, isDayLabel: true }, record] : [record];
  });
}

/** Lists `records`, which are sorted by `getSectionDate`, as one card per date. */
export function DayList({
  records,
  renderRecord,
  getRecordKey = getId,
  getSectionDate = getBusinessDate,
  renderLabel,
  ...listProps
}) {
  const { formatDay } = useDates();

  function renderItem({ item }) {
    if (!isDayLabel(item)) return renderRecord(item);
    if (renderLabel) return renderLabel(item.businessDate);
    return <SectionLabel>{formatDay(item.businessDate)}</SectionLabel>;
  }

  return (
    <List
      grouped
      data={insertDayLabels(records, getSectionDate)}
      isSectionLabel={isDayLabel}
      keyExtractor={(item) => (isDayLabel(item) ? item.businessDate : getRecordKey(item))}
      renderItem={renderItem}
      {...listProps}
    />
  );
}

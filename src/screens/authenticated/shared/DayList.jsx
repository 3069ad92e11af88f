import { List, SectionLabel } from '../../../components';
import { useDates } from '../../../hooks/useDates';

const isDayLabel = (item) => item.isDayLabel === true;
const getId = (record) => record.id;

function insertDayLabels(records) {
  return records.flatMap((record, index) => {
    const { businessDate } = record;
    const startsDay = businessDate !== records[index - 1]?.businessDate;
    return startsDay ? [{ businessDate, isDayLabel: true }, record] : [record];
  });
}

/** Lists `records`, which are sorted by `businessDate`, as one card per day. */
export function DayList({ records, renderRecord, getRecordKey = getId, ...listProps }) {
  const { formatDay } = useDates();

  function renderItem({ item }) {
    if (isDayLabel(item)) return <SectionLabel>{formatDay(item.businessDate)}</SectionLabel>;
    return renderRecord(item);
  }

  return (
    <List
      grouped
      data={insertDayLabels(records)}
      isSectionLabel={isDayLabel}
      keyExtractor={(item) => (isDayLabel(item) ? item.businessDate : getRecordKey(item))}
      renderItem={renderItem}
      {...listProps}
    />
  );
}

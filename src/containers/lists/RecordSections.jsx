import { List, SectionLabel } from '../../components';
import { formatNumber } from '../../domain/money';
import { compareNames, joinDetails } from '../../domain/text';
import { usePullToRefresh } from '../../hooks/sync';

const isSectionLabel = (item) => 'sectionLabel' in item;

function listSectionItems({ title, records }, compareRecords) {
  if (records.length === 0) return [];
  const sectionLabel = joinDetails([title, formatNumber(records.length)]);
  return [{ id: title, sectionLabel }, ...[...records].sort(compareRecords)];
}

/** Lists the synced `records` of each of `sections` beneath its `title` and count. */
export function RecordSections({
  sections,
  renderRecord,
  compareRecords = compareNames,
  ...listProps
}) {
  const refresh = usePullToRefresh();

  return (
    <List
      data={sections.flatMap((section) => listSectionItems(section, compareRecords))}
      isSectionLabel={isSectionLabel}
      renderItem={({ item }) =>
        isSectionLabel(item) ? <SectionLabel>{item.sectionLabel}</SectionLabel> : renderRecord(item)
      }
      refresh={refresh}
      {...listProps}
    />
  );
}

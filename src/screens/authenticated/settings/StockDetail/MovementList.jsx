import { EmptyState, QueryState, SectionLabel } from '../../../../components';
import { PagedDayList } from '../../../../containers/lists/PagedDayList';
import { STOCK_MOVEMENTS_KEY, useStockMovements } from '../../../../hooks/stock';
import { useDates } from '../../../../hooks/useDates';
import { useRefetchAfterSync } from '../../../../hooks/useRefetchAfterSync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { MovementRow } from './MovementRow';

/** The query's state is drawn beneath `header`, which is synced and so stays visible offline. */
export function MovementList({ serviceId, branch, header }) {
  const { t } = useTranslation('stock');
  const dates = useDates();
  const query = useStockMovements({ service: serviceId, branch: branch.id });
  useRefetchAfterSync(STOCK_MOVEMENTS_KEY);

  const emptyState = (
    <EmptyState
      icon="time-outline"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
    />
  );

  return (
    <PagedDayList
      query={query}
      header={
        <>
          {header}
          <QueryState query={query}>{() => query.items.length === 0 && emptyState}</QueryState>
        </>
      }
      getSectionDate={(movement) => dates.getBusinessDate(movement.createdAt, branch.timeZone)}
      renderLabel={(date) => <SectionLabel>{dates.formatDay(date)}</SectionLabel>}
      renderRecord={(movement) => <MovementRow movement={movement} timeZone={branch.timeZone} />}
    />
  );
}

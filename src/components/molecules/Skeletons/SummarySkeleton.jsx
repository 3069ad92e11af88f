import { Card } from '../../atoms/Card/Card';
import { Column } from '../../atoms/Column/Column';
import { Skeleton } from '../../atoms/Skeleton/Skeleton';
import { TwoColumns } from '../TwoColumns/TwoColumns';
import { ListSkeleton } from './ListSkeleton';

/** `twoColumns` is for content that loads into TwoColumns. */
export function SummarySkeleton({ twoColumns }) {
  const summary = (
    <Card>
      <Column>
        <Skeleton width="45%" height={12} />
        <Skeleton width="65%" height={32} />
        <Skeleton height={96} radius={12} />
      </Column>
    </Card>
  );
  const list = <ListSkeleton rowCount={4} />;

  if (twoColumns) return <TwoColumns left={summary} right={list} />;
  return (
    <Column>
      {summary}
      {list}
    </Column>
  );
}

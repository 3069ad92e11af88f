import { Card } from '../../atoms/Card/Card';
import { Column } from '../../atoms/Column/Column';
import { Skeleton } from '../../atoms/Skeleton/Skeleton';
import { ListSkeleton } from './ListSkeleton';

export function SummarySkeleton() {
  return (
    <Column>
      <Card>
        <Column>
          <Skeleton width="45%" height={12} />
          <Skeleton width="65%" height={32} />
          <Skeleton height={96} radius={12} />
        </Column>
      </Card>
      <ListSkeleton rowCount={4} />
    </Column>
  );
}

import { Column, Row, Skeleton } from '../../../components';
import { useTheme } from '../../../theme';

const CHIP_WIDTHS = [48, 76, 64, 88];
const TILE_ROW_COUNT = 3;
const TILE_HEIGHT = 118;

export function PosSkeleton() {
  const { radius, sizes } = useTheme();
  const tile = (
    <Column flex>
      <Skeleton height={TILE_HEIGHT} radius={radius.card} />
    </Column>
  );

  return (
    <Column aria-busy>
      <Skeleton height={sizes.input} radius={radius.control} />
      <Row>
        {CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={36} radius={radius.pill} />
        ))}
      </Row>
      {Array.from({ length: TILE_ROW_COUNT }, (_, index) => (
        <Row key={index} gap="md">
          {tile}
          {tile}
        </Row>
      ))}
    </Column>
  );
}

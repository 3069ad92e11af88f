import { Card, Column, Divider, Notice, Row, Text } from '../../../../components';
import { ItemThumbnail } from '../../../../containers/pictures/ItemPicture';
import { formatNumber } from '../../../../domain/money';
import { isLowOnStock } from '../../../../domain/selling/catalog';
import { useTranslation } from '../../../../i18n/useTranslation';
import { StockPill } from '../shared/StockPill';

export function LevelCard({ item }) {
  const { t } = useTranslation('stock');
  const { name, stockCount, lowStockThreshold } = item;

  return (
    <Card>
      <Column>
        <Row gap="md">
          <ItemThumbnail item={item} size={46} />
          <Column flex gap="none">
            <Text variant="title">{name}</Text>
            <Text variant="meta">
              {t('threshold', { quantity: formatNumber(lowStockThreshold) })}
            </Text>
          </Column>
        </Row>
        <Divider />
        <Row>
          <Column flex gap="none">
            <Text variant="meta">{t('currentLevel')}</Text>
            <Text variant="amount">{t('quantity', { quantity: formatNumber(stockCount) })}</Text>
          </Column>
          {isLowOnStock(item) && <StockPill stockCount={stockCount} />}
        </Row>
      </Column>
      {stockCount < 0 && <Notice tone="warning" message={t('negativeNotice')} />}
    </Card>
  );
}

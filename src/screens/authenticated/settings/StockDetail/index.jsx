import { useState } from 'react';

import { Button, EmptyState, OfflineNotice, Row } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { useBranchSubtitle } from '../../../../containers/layout/useBranchSubtitle';
import { useRecordBranch } from '../../../../hooks/branches';
import { useIsOnline } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useStockItems } from '../shared/useStockItems';
import { LevelCard } from './LevelCard';
import { MovementList } from './MovementList';
import { MovementSheet } from './MovementSheet';

function StockActions({ onSelect }) {
  const { t } = useTranslation('stock');
  const isOnline = useIsOnline();
  const getButtonProps = (reason) => ({
    label: t(`${reason}.button`),
    disabled: !isOnline,
    onPress: () => onSelect(reason),
  });

  return (
    <>
      {!isOnline && <OfflineNotice />}
      <Row>
        <Button flex variant="outline" icon="clipboard-outline" {...getButtonProps('count')} />
        <Button flex icon="add" {...getButtonProps('receive')} />
      </Row>
    </>
  );
}

/** Shows a product's stock in the `branchId` route parameter, or else in the active branch. */
export function StockDetailScreen({ navigation, route }) {
  const { t } = useTranslation('stock');
  const { serviceId, branchId } = route.params;
  const branch = useRecordBranch(branchId);
  const subtitle = useBranchSubtitle(branchId);
  const item = useStockItems(branch.id).find(({ id }) => id === serviceId);
  const [reason, setReason] = useState(null);
  const openProduct = () => navigation.navigate('ServiceForm', { serviceId });

  if (!item) {
    return (
      <AppScreen title={t('title')}>
        <EmptyState
          icon="cube-outline"
          title={t('untracked.title')}
          message={t('untracked.message')}
          action={{ label: t('common:close'), onPress: () => navigation.goBack() }}
        />
      </AppScreen>
    );
  }
  return (
    <AppScreen
      title={t('title')}
      subtitle={subtitle}
      scroll={false}
      action={{ label: t('common:edit'), icon: 'create-outline', onPress: openProduct }}
      footer={<StockActions onSelect={setReason} />}
    >
      <MovementList serviceId={serviceId} branch={branch} header={<LevelCard item={item} />} />
      {reason && (
        <MovementSheet
          reason={reason}
          item={item}
          branch={branch}
          onClose={() => setReason(null)}
        />
      )}
    </AppScreen>
  );
}

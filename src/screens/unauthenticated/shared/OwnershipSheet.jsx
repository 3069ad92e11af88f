import { Column, Divider, ListRow, Notice, Sheet } from '../../../components';
import { useTranslation } from '../../../i18n/useTranslation';

/** Shows the `question` of `useOwnershipQuestion`, if there is one. */
export function OwnershipSheet({ question }) {
  const { t } = useTranslation('auth');
  if (!question) return null;
  const { businessName, resolve } = question;

  return (
    <Sheet visible title={t('ownership.title')} onClose={() => resolve(null)}>
      <Notice icon="storefront-outline" title={businessName} message={t('ownership.message')} />
      <Column gap="xs">
        <ListRow
          icon="checkmark-circle-outline"
          tone="success"
          title={t('ownership.mine')}
          subtitle={t('ownership.mineEffect')}
          onPress={() => resolve('mine')}
        />
        <Divider />
        <ListRow
          icon="close-circle-outline"
          tone="warning"
          title={t('ownership.notMine')}
          subtitle={t('ownership.notMineEffect')}
          onPress={() => resolve('notMine')}
        />
      </Column>
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';

import { ListRow, Notice, SectionCard } from '../../../../components';
import { useBusiness } from '../../../../hooks/business';
import { useTranslation } from '../../../../i18n/useTranslation';

function RemovedDataRow() {
  const { t } = useTranslation('account');

  return (
    <ListRow
      icon="trash-outline"
      tone="danger"
      title={t('deletion.removed')}
      subtitle={t('deletion.removedData')}
    />
  );
}

export function AccountConsequences() {
  const { t } = useTranslation('account');

  return (
    <SectionCard rows icon="person-outline" title={t('deletion.consequences')}>
      <RemovedDataRow />
      <ListRow
        icon="archive-outline"
        tone="info"
        title={t('deletion.kept')}
        subtitle={t('deletion.keptData')}
      />
    </SectionCard>
  );
}

export function BusinessConsequences({ businessNames }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const currentName = useBusiness()?.name;

  return (
    <>
      <Notice
        tone="danger"
        icon="storefront-outline"
        title={t('deletion.businessTitle', { name: businessNames.join(', ') })}
        message={t('deletion.businessMessage')}
      />
      <SectionCard rows icon="list-outline" title={t('deletion.beforeDeleting')}>
        {businessNames.includes(currentName) && (
          <ListRow
            icon="download-outline"
            tone="success"
            title={t('deletion.export')}
            subtitle={t('deletion.exportData')}
            onPress={() => navigation.navigate('Export', { exportType: 'everything' })}
          />
        )}
        {businessNames.some((name) => name !== currentName) && (
          <ListRow
            icon="swap-horizontal-outline"
            tone="success"
            title={t('deletion.exportOther')}
            subtitle={t('deletion.exportOtherHint')}
            onPress={() => navigation.navigate('BranchPicker')}
          />
        )}
        <RemovedDataRow />
        <ListRow
          icon="hourglass-outline"
          tone="warning"
          title={t('deletion.erased')}
          subtitle={t('deletion.erasedData')}
        />
      </SectionCard>
    </>
  );
}

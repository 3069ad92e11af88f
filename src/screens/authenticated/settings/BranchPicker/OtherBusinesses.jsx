import { useState } from 'react';

import { ConfirmDialog, ListRow, Notice, SectionCard } from '../../../../components';
import { translateEnum } from '../../../../domain/enums';
import { useCurrentStaff, useMemberships, useSessionActions } from '../../../../hooks/session';
import { useTranslation } from '../../../../i18n/useTranslation';

export function OtherBusinesses() {
  const { t } = useTranslation('account');
  const staff = useCurrentStaff();
  const { switchBusiness } = useSessionActions();
  const { data: memberships = [], isLoadingError, refetch } = useMemberships();
  const [selected, setSelected] = useState(null);
  const others = memberships.filter((membership) => membership.staffId !== staff.id);

  if (isLoadingError) {
    return (
      <Notice
        tone="neutral"
        message={t('branchPicker.businessesUnavailable')}
        action={{ label: t('common:retry'), onPress: refetch }}
      />
    );
  }
  if (others.length === 0) {
    return null;
  }
  return (
    <>
      <SectionCard rows icon="business-outline" title={t('branchPicker.otherBusinesses')}>
        {others.map((membership) => (
          <ListRow
            key={membership.staffId}
            name={membership.businessName}
            title={membership.businessName}
            subtitle={translateEnum(t, 'common:roles', membership.role)}
            onPress={() => setSelected(membership)}
          />
        ))}
      </SectionCard>
      {selected && (
        <ConfirmDialog
          tone="primary"
          icon="swap-horizontal"
          title={t('branchPicker.switchTitle', { name: selected.businessName })}
          message={t('branchPicker.switchMessage')}
          confirmLabel={t('branchPicker.switch')}
          onConfirm={() => switchBusiness(selected.staffId)}
          onClose={() => setSelected(null)}
        />
      )}
    </>
  );
}

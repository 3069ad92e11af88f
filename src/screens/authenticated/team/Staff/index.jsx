import { useState } from 'react';

import { EmptyState, NoResults, SearchField } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { RecordSections } from '../../../../containers/lists/RecordSections';
import { normalizeEnumValue, translateEnum } from '../../../../domain/enums';
import { matchesSearch } from '../../../../domain/text';
import { useStaffList } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { InvitationNotice } from '../shared/InvitationNotice';
import { StaffRow } from './StaffRow';

const SECTION_NAMES = ['barber', 'cashier', 'admin', 'unknown', 'inactive'];

const getSectionName = (staff) =>
  staff.active ? normalizeEnumValue('Role', staff.role) : 'inactive';

export function StaffScreen({ navigation }) {
  const { t } = useTranslation('staff');
  const staffList = useStaffList();
  const [query, setQuery] = useState('');
  const hasTeam = staffList.length > 1;
  const matches = staffList.filter(({ name, email }) =>
    matchesSearch(`${name} ${email ?? ''}`, query),
  );
  const failedInvitees = matches.filter((staff) => staff.invitationStatus === 'failed');
  const addAction = { icon: 'add', onPress: () => navigation.navigate('StaffForm') };
  const sections = SECTION_NAMES.map((sectionName) => ({
    title: translateEnum(t, 'sections', sectionName),
    records: matches.filter((staff) => getSectionName(staff) === sectionName),
  }));

  return (
    <AppScreen
      businessWide
      title={t('title')}
      scroll={false}
      action={{ ...addAction, label: t('common:add') }}
      toolbar={
        hasTeam && <SearchField value={query} onChange={setQuery} placeholder={t('search')} />
      }
    >
      <RecordSections
        grouped
        sections={sections}
        renderRecord={(staff) => (
          <StaffRow
            staff={staff}
            onPress={() => navigation.navigate('StaffForm', { staffId: staff.id })}
          />
        )}
        header={
          failedInvitees.length > 0 &&
          failedInvitees.map((staff) => <InvitationNotice key={staff.id} staff={staff} />)
        }
        empty={<NoResults query={query} onClear={() => setQuery('')} />}
        footer={
          !hasTeam && (
            <EmptyState
              icon="people-outline"
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ ...addAction, label: t('empty.action') }}
            />
          )
        }
      />
    </AppScreen>
  );
}

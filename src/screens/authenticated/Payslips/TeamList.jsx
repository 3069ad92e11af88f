import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { useStaffList } from '../../../stores/recordHooks';
import { RecordSections } from '../shared/lists/RecordSections';

export function TeamList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const staffList = useStaffList();

  return (
    <RecordSections
      grouped
      sections={[
        { title: t('active'), records: staffList.filter((staff) => staff.active) },
        { title: t('inactive'), records: staffList.filter((staff) => !staff.active) },
      ]}
      renderRecord={({ id, name, role }) => (
        <ListRow
          name={name}
          title={name}
          subtitle={t(`roles.${role}`)}
          onPress={() => navigation.navigate('MyPay', { staffId: id })}
        />
      )}
    />
  );
}

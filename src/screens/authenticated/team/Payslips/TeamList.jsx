import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../../components';
import { RecordSections } from '../../../../containers/lists/RecordSections';
import { StaffAvatar } from '../../../../containers/pictures/StaffAvatar';
import { translateEnum } from '../../../../domain/enums';
import { useStaffList } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';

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
          leading={<StaffAvatar staffId={id} name={name} />}
          title={name}
          subtitle={translateEnum(t, 'roles', role)}
          onPress={() => navigation.navigate('MyPay', { staffId: id })}
        />
      )}
    />
  );
}

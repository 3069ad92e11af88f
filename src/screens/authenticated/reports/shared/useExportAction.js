import { useNavigation } from '@react-navigation/native';

import { useTranslation } from '../../../../i18n/useTranslation';

export function useExportAction({ range, branchId }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();

  return {
    label: t('export.title'),
    icon: 'download-outline',
    onPress: () => navigation.navigate('Export', { range, branchId }),
  };
}

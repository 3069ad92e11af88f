import { useNavigation } from '@react-navigation/native';

import { Button, Card, EmptyState } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ImportSummary } from './ImportSummary';

export function ResultStep({ importType, result, onRestart }) {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();

  function openRecords() {
    if (importType === 'customers') navigation.popTo('Home', { screen: 'Customers' });
    else navigation.popTo('Services');
  }

  return (
    <AppScreen
      businessWide
      title={t(`${importType}.previewTitle`)}
      footer={
        <>
          <Button
            variant="soft"
            size="small"
            label={t('result.importAnother')}
            onPress={onRestart}
          />
          <Button label={t(`${importType}.open`)} onPress={openRecords} />
        </>
      }
    >
      <Card>
        <EmptyState
          compact
          icon="checkmark-circle-outline"
          tone="success"
          title={t('result.title')}
          message={t(result.skippedRows.length > 0 ? 'result.skippedHint' : 'result.hint')}
        />
      </Card>
      <ImportSummary result={result} />
    </AppScreen>
  );
}

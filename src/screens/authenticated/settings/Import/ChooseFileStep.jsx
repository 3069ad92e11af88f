import { useState } from 'react';

import { Button, Card, ListRow, OptionTiles, SectionCard, Text } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { useIsOnline } from '../../../../hooks/sync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { ExampleTable } from './ExampleTable';
import { ImportNotice } from './ImportNotice';

const TYPE_ICONS = { customers: 'people-outline', services: 'cut-outline' };

export function ChooseFileStep({ flow, initialType = 'customers' }) {
  const { t } = useTranslation('imports');
  const isOnline = useIsOnline();
  const [importType, setImportType] = useState(initialType);
  const typeOptions = Object.entries(TYPE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`${value}.title`),
  }));

  return (
    <AppScreen
      businessWide
      title={t('title')}
      footer={
        <>
          <ImportNotice error={flow.error} onRetry={flow.retryRequest} />
          <Button
            icon="document-attach-outline"
            label={t(flow.isPreviewing ? 'readingFile' : 'chooseFile')}
            loading={flow.isPreviewing}
            disabled={!isOnline}
            onPress={() => flow.chooseFile(importType)}
          />
        </>
      }
    >
      <OptionTiles options={typeOptions} value={importType} onChange={setImportType} />
      <SectionCard title={t('guide.title')} icon="grid-outline">
        <ExampleTable importType={importType} />
        <Text variant="meta">{t(`${importType}.columnsHint`)}</Text>
      </SectionCard>
      <Card rows>
        <ListRow
          icon="document-text-outline"
          title={t('guide.formatTitle')}
          subtitle={t('guide.formatHint')}
        />
        <ListRow
          icon="eye-outline"
          tone="info"
          title={t('guide.previewTitle')}
          subtitle={t('guide.previewHint')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          tone="success"
          title={t('guide.matchTitle')}
          subtitle={t(`${importType}.matchHint`)}
        />
      </Card>
    </AppScreen>
  );
}

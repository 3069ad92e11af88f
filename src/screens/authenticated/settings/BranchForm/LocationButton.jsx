import { useState } from 'react';

import { Button, Notice } from '../../../../components';
import { formatNumber } from '../../../../domain/money';
import { useAdapters } from '../../../../hooks/runtime';
import { useLocationSettingsAction } from '../../../../hooks/useLocationSettingsAction';
import { useTranslation } from '../../../../i18n/useTranslation';

const MAX_RELIABLE_ACCURACY_M = 50;

export function LocationButton({ onLocate }) {
  const { t } = useTranslation('branches');
  const { location } = useAdapters();
  const [{ accuracyM, errorCode }, setResult] = useState({});
  const settingsAction = useLocationSettingsAction(errorCode);

  async function locateDevice() {
    setResult({});
    try {
      const position = await location.getCurrentPosition();
      setResult({ accuracyM: position.accuracyM });
      onLocate(position);
    } catch (error) {
      setResult({ errorCode: error.code ?? 'unavailable' });
    }
  }

  return (
    <>
      <Button
        variant="soft"
        icon="locate-outline"
        label={t('location.use')}
        onPress={locateDevice}
      />
      {errorCode && (
        <Notice
          tone="danger"
          message={t([`location.errors.${errorCode}`, 'location.errors.unavailable'])}
          action={settingsAction}
        />
      )}
      {accuracyM > MAX_RELIABLE_ACCURACY_M && (
        <Notice
          tone="warning"
          message={t('location.inaccurate', { accuracy: formatNumber(Math.round(accuracyM)) })}
        />
      )}
    </>
  );
}

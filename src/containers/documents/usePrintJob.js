import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { DeviceError } from '../../adapters/DeviceError';
import { useToast } from '../../components';
import { usePreferences } from '../../hooks/preferences';
import { useAdapters } from '../../hooks/runtime';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useTranslation } from '../../i18n/useTranslation';
import { encodeEscPos } from '../../printing/escPos';

/**
 * Prints on the paired printer. `printDocument` takes a document or a promise of one, and finishes
 * its job even if the user leaves the screen.
 */
export function usePrintJob() {
  const { t } = useTranslation('printer');
  const navigation = useNavigation();
  const toast = useToast();
  const { haptics, printer } = useAdapters();
  const pairedPrinter = usePreferences((preferences) => preferences.printer);
  const [errorCode, setErrorCode] = useState(null);
  const [hasPrinted, setHasPrinted] = useState(false);
  const jobRef = useRef(null);

  function reportFailure(code) {
    setErrorCode(code);
    if (navigation.isFocused()) {
      haptics.signalError();
    } else {
      toast.showError(t(`errors.${code}.title`));
    }
  }

  async function runJob(document) {
    setErrorCode(null);
    try {
      const bytes = encodeEscPos(await document, pairedPrinter.paperWidthMm);
      await printer.print(pairedPrinter.address, bytes);
      setHasPrinted(true);
      toast.showSuccess(t('printed'));
    } catch (error) {
      if (!(error instanceof DeviceError)) throw error;
      reportFailure(error.code);
    }
  }

  const [printDocument, isPrinting] = usePendingAction((document) => {
    jobRef.current = runJob(document);
    return jobRef.current;
  });

  return {
    printDocument,
    isPrinting,
    hasPrinted,
    errorCode,
    clearError: () => setErrorCode(null),
    waitForJob: () => Promise.allSettled([jobRef.current]),
  };
}

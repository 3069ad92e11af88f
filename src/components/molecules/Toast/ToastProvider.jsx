import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getErrorMessage } from '../../../i18n/errorMessages';
import { Toast } from './Toast';

const DURATIONS_MS = { success: 2_500, info: 4_500, danger: 5_000 };

const ToastContext = createContext(null);

export function ToastProvider({ haptics, children }) {
  const { t } = useTranslation();
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = useMemo(
    () => ({
      showSuccess(message) {
        haptics.signalSuccess();
        setToast({ tone: 'success', message });
      },
      showInfo(message) {
        haptics.signalSelection();
        setToast({ tone: 'info', message });
      },
      showError(errorOrMessage) {
        const isMessage = typeof errorOrMessage === 'string';
        haptics.signalError();
        setToast({
          tone: 'danger',
          message: isMessage ? errorOrMessage : getErrorMessage(errorOrMessage, t),
        });
      },
    }),
    [haptics, t],
  );

  return (
    <ToastContext value={actions}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

export function useToast() {
  return useContext(ToastContext);
}

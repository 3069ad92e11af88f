import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getErrorMessage } from '../../../i18n/errorMessages';
import { useTranslation } from '../../../i18n/useTranslation';
import { Toast } from './Toast';

const DURATIONS_MS = { success: 2_500, info: 4_500, danger: 5_000 };
const UNDO_DURATION_MS = 6_000;

const ToastContext = createContext(null);

export function ToastProvider({ haptics, children }) {
  const { t } = useTranslation();
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.undoRemoval ? UNDO_DURATION_MS : DURATIONS_MS[toast.tone];
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  const actions = {
    showSuccess(message) {
      haptics.signalSuccess();
      setToast({ tone: 'success', message });
    },
    showInfo(message) {
      haptics.signalSelection();
      setToast({ tone: 'info', message });
    },
    /** Reports a removal with an Undo button. `undoRemoval` may return a promise. */
    showUndo(message, undoRemoval) {
      haptics.signalSelection();
      setToast({ tone: 'info', icon: 'trash-outline', message, undoRemoval });
    },
    showError(errorOrMessage) {
      const isMessage = typeof errorOrMessage === 'string';
      haptics.signalError();
      setToast({
        tone: 'danger',
        message: isMessage ? errorOrMessage : getErrorMessage(errorOrMessage, t),
      });
    },
  };

  async function handleUndo() {
    const { undoRemoval } = toast;
    setToast(null);
    try {
      await undoRemoval();
    } catch (error) {
      haptics.signalError();
      setToast({ tone: 'danger', message: getErrorMessage(error, t), undoRemoval });
    }
  }

  return (
    <ToastContext value={actions}>
      {children}
      {toast && <Toast {...toast} onUndo={toast.undoRemoval && handleUndo} />}
    </ToastContext>
  );
}

export function useToast() {
  return useContext(ToastContext);
}

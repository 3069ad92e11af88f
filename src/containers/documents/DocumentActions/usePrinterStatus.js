import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { AppState } from 'react-native';

import { usePreferences } from '../../../hooks/preferences';
import { useAdapters } from '../../../hooks/runtime';

/** @returns {'ready' | 'unpaired' | 'permission_denied'} */
export function usePrinterStatus() {
  const { printer } = useAdapters();
  const isPaired = usePreferences((preferences) => preferences.printer !== null);
  const [hasPermission, setHasPermission] = useState(true);

  useFocusEffect(() => {
    // On iOS the check itself can prompt, so a shop without a printer never runs it.
    if (!isPaired) return undefined;
    const checkPermission = () => printer.hasPermission().then(setHasPermission);
    checkPermission();
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  });

  if (!isPaired) return 'unpaired';
  return hasPermission ? 'ready' : 'permission_denied';
}

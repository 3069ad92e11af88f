import { useQuery } from '@tanstack/react-query';

import { LIMITS } from '../domain/limits';
import { getPinFailures } from '../stores/pinFailuresStore';
import { useApiMutation, useApiQuery } from './requests';
import { useApiClient, useRuntime } from './runtime';
import { useSessionField } from './session';
import { useSaveRecord } from './useSaveRecord';
import { useStore } from './useStore';

const DEVICES_KEY = ['devices'];
const PINS_KEY = ['pins'];
const DEVICES_REFETCH_INTERVAL_MS = 30_000;

/** Returns `{device, operators}` on a counter device, and otherwise null. */
export const useCounter = () => useSessionField('counter');

export const useIsCounterLocked = () => useSessionField('isLocked');

export const useCounterActions = () => useRuntime().counterActions;

/** Returns `{failureCount, lockoutMs}`. */
export function usePinFailures(operator) {
  return useStore(useRuntime().pinFailuresStore, (state) =>
    getPinFailures(state, operator?.pinHash),
  );
}

export function useDevices() {
  return useApiQuery({
    queryKey: DEVICES_KEY,
    path: '/devices',
    params: { limit: LIMITS.maxPageSize },
    select: (page) => page.items,
    refetchInterval: DEVICES_REFETCH_INTERVAL_MS,
  });
}

export function useSaveDevice(deviceId, initialValues) {
  return useSaveRecord('devices', deviceId, {
    initialValues,
    applyResponse: null,
    invalidates: [DEVICES_KEY],
  });
}

export function useRevokeDevice(deviceId) {
  return useApiMutation({
    request: (apiClient) => apiClient.delete(`/devices/${deviceId}`),
    invalidates: [DEVICES_KEY],
  });
}

async function fetchPinHolderIds(apiClient, cursor) {
  const params = { cursor, limit: LIMITS.maxPageSize };
  const { items, nextCursor } = (await apiClient.get('/pins', { params })).data;
  const laterIds = nextCursor ? await fetchPinHolderIds(apiClient, nextCursor) : [];
  return [...items.map((pin) => pin.staffId), ...laterIds];
}

/** The query's `data` is the ids of the staff who have a PIN. */
export function usePinHolderIds() {
  const apiClient = useApiClient();
  return useQuery({ queryKey: PINS_KEY, queryFn: () => fetchPinHolderIds(apiClient, null) });
}

export function useSetPin(staffId) {
  return useApiMutation({
    request: (apiClient, pin) => apiClient.put(`/staff/${staffId}/pin`, { pin }),
    invalidates: [PINS_KEY],
  });
}

export function useDeletePin(staffId) {
  return useApiMutation({
    request: (apiClient) => apiClient.delete(`/staff/${staffId}/pin`),
    invalidates: [PINS_KEY],
  });
}

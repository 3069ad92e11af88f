import { pickServiceChanges } from '../domain/changes';
import { useLocalRecords } from './records';
import { useDeleteRecord } from './useDeleteRecord';
import { useSaveRecord } from './useSaveRecord';

/** @typedef {import('../api/schema').components['schemas']['ServiceRead']} Service */
/** @typedef {import('../api/schema').components['schemas']['ServiceUpdate']} ServiceValues */

/** @returns {import('@tanstack/react-query').UseMutationResult<Service, Error, ServiceValues>} */
export function useSaveService(serviceId, initialValues) {
  return useSaveRecord('services', serviceId, { initialValues, pickChanges: pickServiceChanges });
}

export function useDeleteService(serviceId) {
  return useDeleteRecord('services', serviceId);
}

export const useServices = () => useLocalRecords('services');

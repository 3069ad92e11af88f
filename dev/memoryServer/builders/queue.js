import { BRANCH_ID, defineBuilder, getTimestamp, getToday } from './defaults';

export const buildQueueTicket = defineBuilder(() => ({
  branchId: BRANCH_ID,
  date: getToday(),
  number: 1,
  name: 'Rudi',
  customerId: null,
  barberId: null,
  serviceIds: [],
  status: 'waiting',
  transactionId: null,
  createdAt: getTimestamp(),
  bookedAt: null,
  calledAt: null,
  startedAt: null,
  finishedAt: null,
  publicToken: null,
}));

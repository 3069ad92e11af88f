import { addMinutes } from 'date-fns/addMinutes';

import { DEFAULT_TIME_ZONE, getBusinessDate } from '../../../src/domain/dates';
import { BRANCH_ID, createSequentialId, defineBuilder, getTimestamp, getToday } from './defaults';
import { BARBER } from './team';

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

export const buildBooking = defineBuilder(({ startsAt = getTimestamp() }) => ({
  branchId: BRANCH_ID,
  date: getBusinessDate(startsAt, DEFAULT_TIME_ZONE),
  startsAt,
  endsAt: addMinutes(startsAt, 30).toISOString(),
  customerId: null,
  name: 'Rudi',
  phone: null,
  note: '',
  barberId: BARBER.id,
  serviceIds: [],
  status: 'booked',
  ticketId: createSequentialId(),
  createdAt: getTimestamp(),
}));

import { getBusinessDate } from '../../src/domain/dates';
import { findLastNumber } from '../../src/domain/queue/queue';
import { applyChange, classifyChange } from '../../src/domain/queue/ticketChanges';
import { buildQueueTicket } from './builders';
import { createErrorResponse, HttpResponse } from './http';

function createTicket({ server, body: { startsNow, lastIssuedNumber, ...values } }) {
  const storedTicket = server.getRecord('queue', values.id);
  if (storedTicket) return storedTicket;

  const { branchId, createdAt } = values;
  const date = getBusinessDate(createdAt, server.getRecord('branches', branchId).timeZone);
  const tickets = server
    .getRecords('queue')
    .filter((ticket) => ticket.branchId === branchId && ticket.date === date);
  const nextNumber = Math.max(findLastNumber(tickets, { branchId, date }), lastIssuedNumber) + 1;
  const ticket = buildQueueTicket({
    ...values,
    date,
    number: tickets.some(({ number }) => number === values.number) ? nextNumber : values.number,
    ...(startsNow && { status: 'in_service', calledAt: createdAt, startedAt: createdAt }),
  });
  return new HttpResponse(201, server.saveRecord('queue', ticket));
}

function changeTicket({ server, params, body }) {
  const ticket = server.getRecord('queue', params.id);
  if (!ticket) throw createErrorResponse(404, 'not_found', 'This record does not exist.');
  if (classifyChange(ticket, body) === 'overtaken') {
    const message = `Ticket ${ticket.number} was changed on another device first.`;
    throw createErrorResponse(409, 'ticket_change_overtaken', message);
  }
  return server.saveRecord('queue', applyChange(ticket, body));
}

export const queueRoutes = {
  'POST /queue': createTicket,
  'POST /queue/:id/changes': changeTicket,
};

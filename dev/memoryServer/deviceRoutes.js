import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { canWorkInBranch } from '../../src/domain/team/staffBranches';
import { createSequentialId } from './builders';
import { createErrorResponse, HttpResponse } from './http';

const ROUTES_WITHOUT_OPERATOR = ['GET /sync', 'POST /reviews', 'POST /queue'];

const getDeviceToken = (device) => `device-${device.id}`;

function hashPin(pin) {
  const salt = utf8ToBytes(createSequentialId());
  return `pbkdf2-sha256$1$${bytesToHex(salt)}$${bytesToHex(pbkdf2(sha256, pin, salt, { c: 1 }))}`;
}

/** @param {Record<string, string>} initialPins By staff id. */
export function createDeviceRoutes(database, initialPins) {
  const devices = new Map();
  const pinHashes = new Map(Object.entries(initialPins).map(([id, pin]) => [id, hashPin(pin)]));

  function listOperators({ branchId }) {
    return database
      .getRecords('staff')
      .filter(
        (staff) => staff.active && pinHashes.has(staff.id) && canWorkInBranch(staff, branchId),
      )
      .map((staff) => ({
        ...staff,
        role: staff.role === 'admin' ? 'cashier' : staff.role,
        pinHash: pinHashes.get(staff.id),
      }));
  }

  function createDevice({ body, staff }) {
    const storedDevice = devices.get(body.id);
    const device = storedDevice ?? {
      businessId: staff.businessId,
      idleLockMinutes: 5,
      createdAt: new Date().toISOString(),
      lastSyncedAt: null,
      unsentCount: 0,
      ...body,
    };
    devices.set(device.id, device);
    return new HttpResponse(storedDevice ? 200 : 201, {
      ...device,
      accessToken: getDeviceToken(device),
    });
  }

  function setPin({ params: { staffId }, body }) {
    pinHashes.set(staffId, hashPin(body.pin));
    return { staffId };
  }

  return {
    /** Returns the counter whose token the request has. */
    findDevice: ({ headers }) =>
      [...devices.values()].find(
        (device) => headers.Authorization === `Bearer ${getDeviceToken(device)}`,
      ),

    getOperator(route, { headers }) {
      if (ROUTES_WITHOUT_OPERATOR.includes(route)) return null;
      const operator = database.getRecord('staff', headers['X-Operator-Id']);
      if (operator?.active) return operator;
      throw createErrorResponse(403, 'operator_rejected', 'This person was deactivated.');
    },

    routes: {
      'GET /devices': () => ({ items: [...devices.values()], nextCursor: null }),
      'POST /devices': createDevice,
      'PATCH /devices/:id': ({ params, body }) => Object.assign(devices.get(params.id), body),
      'DELETE /devices/:id': ({ params }) => {
        devices.delete(params.id);
      },
      'GET /pins': () => ({
        items: [...pinHashes.keys()].map((staffId) => ({ staffId })),
        nextCursor: null,
      }),
      'PUT /staff/:staffId/pin': setPin,
      'DELETE /staff/:staffId/pin': ({ params }) => {
        pinHashes.delete(params.staffId);
      },
    },

    /** Returns the `counter` field of a pull. */
    recordCounterSync(device, { unsentCount }) {
      Object.assign(device, { unsentCount, lastSyncedAt: new Date().toISOString() });
      const { id, businessId, branchId, name, idleLockMinutes } = device;
      return {
        device: { id, businessId, branchId, name, idleLockMinutes },
        operators: listOperators(device),
      };
    },
  };
}

import { useState } from 'react';
import { useStore } from 'zustand';

import { Button, ChipRow, FieldFrame, SectionCard } from '../../src/components';

const DISTANCE_OPTIONS = [0, 100, 500, 5_000].map((value) => ({ value, label: `${value} m` }));
const LOCATION_ERROR_CODES = [
  'permission_denied',
  'approximate_only',
  'services_off',
  'timeout',
  'mocked',
];
const PRINTER_ERROR_CODES = [
  'permission_denied',
  'bluetooth_off',
  'connection_failed',
  'disconnected',
  'timeout',
];

function FailurePicker({ label, adapter, errorCodes }) {
  const [errorCode, setErrorCode] = useState(adapter.errorCode);
  const options = [null, ...errorCodes].map((value) => ({ value, label: value ?? 'None' }));

  function selectErrorCode(value) {
    Object.assign(adapter, { errorCode: value });
    setErrorCode(value);
  }

  return (
    <FieldFrame label={label}>
      <ChipRow wrap options={options} value={errorCode} onChange={selectErrorCode} />
    </FieldFrame>
  );
}

function DistancePicker({ location, branch }) {
  const [distanceM, setDistanceM] = useState(location.distanceM);
  const hasCoordinates = branch?.lat != null;

  function selectDistance(value) {
    location.setDistanceFrom(branch, value);
    setDistanceM(value);
  }

  return (
    <FieldFrame
      label="Distance from the branch"
      hint={!hasCoordinates && 'Sign in to a branch that has coordinates.'}
    >
      <ChipRow
        wrap
        disabled={!hasCoordinates}
        options={DISTANCE_OPTIONS}
        value={distanceM}
        onChange={selectDistance}
      />
    </FieldFrame>
  );
}

export function DeviceSection({ runtime }) {
  const { location, printer, push } = runtime.adapters;
  const { activeBranchId } = useStore(runtime.sessionStore);
  const { branches, queue } = useStore(runtime.recordsStore);
  const branch = branches.find(({ id }) => id === activeBranchId);
  const ticket = queue.find(({ branchId }) => branchId === activeBranchId);

  return (
    <SectionCard title="Device" icon="phone-portrait-outline">
      <DistancePicker location={location} branch={branch} />
      <FailurePicker
        label="Location failure"
        adapter={location}
        errorCodes={LOCATION_ERROR_CODES}
      />
      <FailurePicker label="Printer failure" adapter={printer} errorCodes={PRINTER_ERROR_CODES} />
      <Button
        variant="soft"
        size="small"
        label="Push a queue call"
        disabled={!ticket}
        onPress={
          ticket && (() => push.emitQueueCall({ ticketId: ticket.id, number: ticket.number }))
        }
      />
    </SectionCard>
  );
}

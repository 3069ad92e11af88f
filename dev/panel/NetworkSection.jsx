import { useStore } from 'zustand';

import { ChipRow, FieldFrame, SectionCard, SwitchRow } from '../../src/components';

const SERVER_OPTIONS = [
  { value: 'real', label: 'Real' },
  { value: 'memory', label: 'In-memory' },
];

const DELAY_OPTIONS = [
  { value: 0, label: 'None' },
  { value: 2_000, label: '2 s' },
  { value: 5_000, label: '5 s' },
  { value: 60_000, label: 'Timeout' },
];

const SWITCH_TITLES = {
  isOffline: 'Offline',
  isRejectingWrites: 'Reject writes with 422',
  isLosingResponses: 'Lose responses after commit',
};

export function NetworkSection({ network, serverType, onSelectServer }) {
  const switches = useStore(network.store);

  return (
    <SectionCard title="Network" icon="cloud-outline">
      <FieldFrame
        label="Server"
        hint="The in-memory server has only the core routes and resets on reload."
      >
        <ChipRow wrap options={SERVER_OPTIONS} value={serverType} onChange={onSelectServer} />
      </FieldFrame>
      <FieldFrame label="Delay">
        <ChipRow
          wrap
          options={DELAY_OPTIONS}
          value={switches.delayMs}
          onChange={(delayMs) => network.setSwitches({ delayMs })}
        />
      </FieldFrame>
      {Object.entries(SWITCH_TITLES).map(([name, title]) => (
        <SwitchRow
          key={name}
          title={title}
          value={switches[name]}
          onChange={(value) => network.setSwitches({ [name]: value })}
        />
      ))}
    </SectionCard>
  );
}

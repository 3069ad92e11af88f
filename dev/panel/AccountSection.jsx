import { useState } from 'react';

import { ListRow, Notice, SectionCard } from '../../src/components';
import demoAccounts from '../demo-accounts.json';
import demoCounter from '../demo-counter.json';
import { openDemoCounter } from '../openDemoCounter';

export function AccountSection({ runtime, onSignedIn }) {
  const [error, setError] = useState(null);

  function signIn({ email, password }) {
    runtime.sessionActions.signIn({ email, password }).then(onSignedIn, setError);
  }

  return (
    <>
      {error && <Notice tone="danger" message={error.message} />}
      <SectionCard rows title="Sign in as" icon="person-outline">
        {demoAccounts.map((account) => (
          <ListRow
            key={account.email}
            name={account.name}
            title={account.name}
            subtitle={`${account.role} · ${account.email}`}
            onPress={() => signIn(account)}
          />
        ))}
        <ListRow
          icon="keypad-outline"
          title={demoCounter.name}
          subtitle={Object.entries(demoCounter.pins)
            .map((pair) => pair.join(' '))
            .join(' · ')}
          onPress={() => openDemoCounter(runtime).then(onSignedIn, setError)}
        />
      </SectionCard>
    </>
  );
}

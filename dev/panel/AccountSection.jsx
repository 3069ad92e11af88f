import { useState } from 'react';

import { ListRow, Notice, SectionCard } from '../../src/components';
import demoAccounts from '../demo-accounts.json';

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
      </SectionCard>
    </>
  );
}

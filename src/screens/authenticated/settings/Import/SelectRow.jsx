import { useState } from 'react';

import { ListRow, OptionSheet } from '../../../../components';

/** A row that opens a sheet of `options` under the same title. */
export function SelectRow({ options, value, onSelect, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      <OptionSheet
        visible={isOpen}
        title={rowProps.title}
        options={options}
        value={value ?? null}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

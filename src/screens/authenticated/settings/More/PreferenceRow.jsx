import { useState } from 'react';

import { ListRow, OptionSheet } from '../../../../components';

export function PreferenceRow({ title, options, value, onChange, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ListRow
        {...rowProps}
        title={title}
        subtitle={selectedOption.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={title}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

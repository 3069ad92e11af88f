import { ChipRow } from '../molecules/ChipRow/ChipRow';
import { OptionTiles } from '../molecules/OptionTiles/OptionTiles';
import { SegmentedControl } from '../molecules/SegmentedControl/SegmentedControl';
import { SwitchRow } from '../molecules/SwitchRow/SwitchRow';
import { FieldFrame } from './FieldFrame';
import { useField } from './useField';

const CHOICE_CONTROLS = { chips: ChipRow, segments: SegmentedControl, tiles: OptionTiles };

export function ChoiceField({
  control,
  name,
  rules,
  label,
  hint,
  variant = 'chips',
  ...controlProps
}) {
  const { value, onChange, error } = useField({ control, name, rules });
  const Control = CHOICE_CONTROLS[variant];

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Control wrap value={value} onChange={onChange} {...controlProps} />
    </FieldFrame>
  );
}

export function MultiChoiceField(fieldProps) {
  return <ChoiceField multiple {...fieldProps} />;
}

export function SwitchField({ control, name, rules, label, hint, ...rowProps }) {
  const { value, onChange, error } = useField({ control, name, rules });

  return (
    <FieldFrame error={error}>
      <SwitchRow title={label} subtitle={hint} value={value} onChange={onChange} {...rowProps} />
    </FieldFrame>
  );
}

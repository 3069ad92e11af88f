import { IconTile } from '../IconTile/IconTile';
import { Touchable } from '../Touchable/Touchable';

export function IconButton({ icon, tone = 'primary', ...touchableProps }) {
  return (
    <Touchable hitSlop={4} {...touchableProps}>
      <IconTile icon={icon} tone={tone} />
    </Touchable>
  );
}

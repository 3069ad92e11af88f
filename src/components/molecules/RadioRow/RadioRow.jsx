import { Icon } from '../../atoms/Icon/Icon';
import { ListRow } from '../ListRow/ListRow';

const SELECTED_ICON = { name: 'checkmark-circle', color: 'primary' };
const UNSELECTED_ICON = { name: 'ellipse-outline', color: 'inputBorder' };

export function RadioRow({ selected, ...rowProps }) {
  const iconProps = selected ? SELECTED_ICON : UNSELECTED_ICON;

  return (
    <ListRow
      role="radio"
      aria-checked={selected}
      trailing={<Icon size={24} {...iconProps} />}
      {...rowProps}
    />
  );
}

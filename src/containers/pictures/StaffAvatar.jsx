import { IconTile } from '../../components';
import { getStaffTone } from '../../domain/team/staffTones';
import { usePictureUri } from '../../hooks/pictures';
import { useStaffField } from '../../hooks/staff';

/** A person's photo, or else the initials of `name` in their color. */
export function StaffAvatar({ staffId, name, size, isMuted }) {
  const color = useStaffField(staffId, 'color');
  const pictureUri = usePictureUri(useStaffField(staffId, 'pictureId'));
  const tone = isMuted ? 'neutral' : getStaffTone({ color });

  return <IconTile round name={name} pictureUri={pictureUri} tone={tone} size={size} />;
}

import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../../components';
import { joinDetails } from '../../../../domain/text';
import { useBranches } from '../../../../hooks/branches';
import { useBranchTime } from '../shared/useBranchTime';
import { describeEvent } from './describeEvent';
import { FlagPill } from './FlagPill';
import { useChangeTexts } from './useChangeTexts';

export function ActivityRow({ event, showDay, onPress }) {
  const { t } = useTranslation('activity');
  const branches = useBranches();
  const { formatMoment, formatTime } = useBranchTime(event.branchId);
  const changes = useChangeTexts(event);
  const { icon, tone, title, recordName } = describeEvent(event, t);
  const { flag, createdAt } = event;
  const isSingleEdit = event.amount === null && changes.length === 1;
  const subject = joinDetails([recordName, isSingleEdit && changes[0].text]);
  const origin = joinDetails([
    event.staffName,
    branches.length > 1 && branches.find(({ id }) => id === event.branchId)?.name,
    showDay ? formatMoment(createdAt) : formatTime(createdAt),
  ]);

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={[subject, origin].filter(Boolean).join('\n')}
      trailing={flag && flag.status !== 'open' && <FlagPill status={flag.status} />}
      onPress={onPress}
    />
  );
}

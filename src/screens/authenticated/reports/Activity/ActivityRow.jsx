import { ListRow } from '../../../../components';
import { formatRupiah } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useBranches } from '../../../../hooks/branches';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useBranchTime } from '../shared/useBranchTime';
import { describeEvent, isCreation } from './describeEvent';
import { FlagPill } from './FlagPill';
import { useChangeTexts } from './useChangeTexts';

const MAX_LABEL_COUNT = 3;

function summarizeEvent({ type, amount, flag }, changes) {
  if (type === 'pending_review' || type === 'late_entry') return amount && formatRupiah(amount);
  if (flag || type === 'void' || type === 'refund') return null;
  if (changes.length === 1 && type !== 'settings_change') {
    const [{ label, text }] = changes;
    return `${label}: ${text}`;
  }
  const labels = changes.slice(0, MAX_LABEL_COUNT).map(({ label }) => label);
  return labels.join(', ') + (changes.length > MAX_LABEL_COUNT ? '…' : '');
}

export function ActivityRow({ event, showDay, selected, onPress }) {
  const { t } = useTranslation('activity');
  const branches = useBranches();
  const { formatMoment, formatTime } = useBranchTime(event.branchId);
  const changes = useChangeTexts(event);
  const { icon, tone, title, recordName } = describeEvent(event, t);
  const { flag, createdAt } = event;
  const subject = joinDetails([recordName, !isCreation(event) && summarizeEvent(event, changes)]);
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
      selected={selected}
      onPress={onPress}
    />
  );
}

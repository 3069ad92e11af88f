import { useNavigation } from '@react-navigation/native';

import {
  AmountRow,
  Button,
  Card,
  Notice,
  OfflineNotice,
  Row,
  useToast,
} from '../../../../components';
import { useBranches } from '../../../../hooks/branches';
import { useServices } from '../../../../hooks/services';
import { useIsOnline } from '../../../../hooks/sync';
import { useVouchers } from '../../../../hooks/vouchers';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useBranchTime } from '../shared/useBranchTime';
import { describeEvent } from './describeEvent';
import { useChangeTexts } from './useChangeTexts';
import { useDismissal } from './useDismissal';

const TYPES_THAT_ASK_FOR_REASON = [
  'ticket_without_sale',
  'ticket_cancelled_in_service',
  'large_discount',
  'large_cash_out',
];

function FlagNotice({ type, flag }) {
  const { t } = useTranslation('activity');

  if (flag.status === 'resolved') return <Notice tone="success" message={t('resolvedMessage')} />;
  if (flag.status === 'dismissed') {
    return <Notice message={t('dismissedBy', { name: flag.dismissedByName })} />;
  }
  return <Notice tone="warning" message={t([`explanations.${type}`, 'needsLook'])} />;
}

function OriginCard({ event }) {
  const { t } = useTranslation('activity');
  const { formatMoment } = useBranchTime(event.branchId);
  const branch = useBranches().find(({ id }) => id === event.branchId);
  const reason = event.reason ?? (TYPES_THAT_ASK_FOR_REASON.includes(event.type) && t('noReason'));

  return (
    <Card>
      {event.staffName && <AmountRow label={t('by')} value={event.staffName} />}
      <AmountRow label={t('when')} value={formatMoment(event.createdAt)} />
      {branch && <AmountRow label={t('common:branch')} value={branch.name} />}
      {reason && <AmountRow label={t('common:reason')} value={reason} />}
    </Card>
  );
}

function useIsRecordDeleted({ recordType, recordId }) {
  const records = { service: useServices(), voucher: useVouchers() }[recordType];
  return records !== undefined && !records.some(({ id }) => id === recordId);
}

/** `Frame` is Sheet, or DetailPane beside the list. */
export function ActivityDetail({ event, Frame, onClose }) {
  const { t } = useTranslation('activity');
  const navigation = useNavigation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const setDismissed = useDismissal();
  const changes = useChangeTexts(event);
  const { title, recordName, route } = describeEvent(event, t);
  const canOpenRecord = !useIsRecordDeleted(event) && route !== undefined;
  const isFlagOpen = event.flag?.status === 'open';
  const canToggleFlag = isFlagOpen || event.flag?.status === 'dismissed';

  function openRecord() {
    onClose();
    navigation.navigate(...route);
  }

  const footer = (canToggleFlag || canOpenRecord) && (
    <Row align="stretch">
      {canToggleFlag && (
        <Button
          flex
          variant="soft"
          label={t(isFlagOpen ? 'dismiss' : 'flagAgain')}
          disabled={!isOnline}
          onPress={() => setDismissed([event.id], isFlagOpen).then(onClose, toast.showError)}
        />
      )}
      {canOpenRecord && <Button flex label={t(`open.${event.recordType}`)} onPress={openRecord} />}
    </Row>
  );

  return (
    <Frame title={title} subtitle={recordName} footer={footer} onClose={onClose}>
      {event.flag && <FlagNotice type={event.type} flag={event.flag} />}
      {changes.length > 0 && (
        <Card>
          {changes.map(({ label, text }, index) => (
            <AmountRow key={index} label={label} value={text} />
          ))}
        </Card>
      )}
      <OriginCard event={event} />
      {canToggleFlag && !isOnline && <OfflineNotice message={t('dismissOffline')} />}
    </Frame>
  );
}

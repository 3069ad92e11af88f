import { useState } from 'react';

import { EmptyState, useToast } from '../../../../components';
import { AppScreen } from '../../../../containers/layout/AppScreen';
import { LoadingScreen } from '../../../../containers/layout/LoadingScreen';
import { canUseShift } from '../../../../domain/shifts/sharedDrawer';
import { useCurrentStaff } from '../../../../hooks/session';
import { SHIFTS_KEY, useCloseOtherShift, useShiftDetail } from '../../../../hooks/shifts';
import { useOutboxActions } from '../../../../hooks/sync';
import { useRefetchAfterSync } from '../../../../hooks/useRefetchAfterSync';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useShiftEntryToast } from '../shared/useShiftEntryToast';
import { CloseShiftForm } from './CloseShiftForm';

export function CloseShiftScreen({ navigation, route }) {
  const { t } = useTranslation('shifts');
  const toast = useToast();
  const showOutcome = useShiftEntryToast('close_shift');
  const staff = useCurrentStaff();
  const outboxActions = useOutboxActions();
  const closeOtherShift = useCloseOtherShift();
  const [isClosing, setIsClosing] = useState(false);
  const query = useShiftDetail(route.params.shiftId);
  useRefetchAfterSync(SHIFTS_KEY);
  const shift = query.data;

  if (!shift) return <LoadingScreen title={t('close.title')} query={query} />;

  const shiftId = shift.id;
  const isOwnShift = canUseShift(shift, staff.id);
  // Returns to the summary if it opened this screen, and otherwise replaces this screen with it.
  const openSummary = () => navigation.popTo('ShiftSummary', { shiftId });

  async function closeShift({ reason, ...amounts }) {
    setIsClosing(true);
    try {
      if (isOwnShift) await outboxActions.closeShift({ shiftId, ...amounts });
      else await closeOtherShift.mutateAsync({ shiftId, ...amounts, reason: reason.trim() });
    } catch (error) {
      setIsClosing(false);
      throw error;
    }
    if (isOwnShift) showOutcome(shiftId);
    else toast.showSuccess(t('close.done'));
    if (navigation.isFocused()) openSummary();
  }

  if (shift.status !== 'closed' || isClosing) {
    return <CloseShiftForm shift={shift} isOwnShift={isOwnShift} onSubmit={closeShift} />;
  }
  return (
    <AppScreen title={t('close.title')}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('close.alreadyClosedTitle')}
        message={t('close.alreadyClosedMessage')}
        action={{ label: t('close.viewSummary'), onPress: openSummary }}
      />
    </AppScreen>
  );
}

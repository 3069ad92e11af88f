import { useNavigation, useRoute } from '@react-navigation/native';

import { Icon, Text, Touchable } from '../../components';
import { formatRupiah } from '../../domain/money';
import { useActiveBranch } from '../../hooks/branches';
import { useHasRecords } from '../../hooks/records';
import { useRestoreNotice } from '../../hooks/restores';
import {
  useConnectionStatus,
  useCorruptionNotice,
  useEntryNotices,
  useHasSyncError,
  useMergeNotice,
  useOtherStaffEntries,
  useOutboxEntries,
} from '../../hooks/sync';
import { useTranslation } from '../../i18n/useTranslation';
import { createStyles, useTheme } from '../../theme';
import { describeSyncState } from './describeSyncState';

const MAX_VISIBLE_NOTICE_COUNT = 3;

const useStyles = createStyles(({ spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 40,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
}));

function Banner({ text, tone, icon, trailingIcon, ...touchableProps }) {
  const { tones } = useTheme();
  const styles = useStyles();

  return (
    <Touchable
      accessibilityLabel={text}
      aria-live="polite"
      hitSlop={4}
      style={[styles.banner, { backgroundColor: tones[tone].background }]}
      {...touchableProps}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text flex variant="meta" weight="semiBold" color={tone}>
        {text}
      </Text>
      <Icon name={trailingIcon} size={16} color={tone} />
    </Touchable>
  );
}

function ShiftMergeBanner() {
  const { t } = useTranslation('sync');
  const { notice, dismissNotice } = useMergeNotice();

  if (!notice) return null;
  return (
    <Banner
      tone="info"
      icon="git-merge-outline"
      trailingIcon="close"
      text={t('banner.shiftMerged', {
        openingCash: formatRupiah(notice.openingCash),
        enteredOpeningCash: formatRupiah(notice.enteredOpeningCash),
      })}
      accessibilityHint={t('common:close')}
      onPress={dismissNotice}
    />
  );
}

function EntryNoticesBanner() {
  const { t } = useTranslation();
  const { notices, dismissNotices } = useEntryNotices();
  const visibleNotices = notices.slice(0, MAX_VISIBLE_NOTICE_COUNT);

  if (notices.length === 0) return null;
  return (
    <Banner
      tone="info"
      icon="information-circle-outline"
      trailingIcon="close"
      text={visibleNotices.map((notice) => notice.message).join('\n')}
      accessibilityHint={t('close')}
      onPress={() => dismissNotices(visibleNotices.map((notice) => notice.id))}
    />
  );
}

function CorruptEntriesBanner() {
  const { t } = useTranslation('sync');
  const { count, dismissNotice } = useCorruptionNotice();

  if (count === 0) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      trailingIcon="close"
      text={t('banner.corruptEntries', { count })}
      accessibilityHint={t('common:close')}
      onPress={dismissNotice}
    />
  );
}

function SyncStateBanner() {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const route = useRoute();
  const branch = useActiveBranch();
  const hasRecords = useHasRecords();
  const description = describeSyncState(t, {
    connectionStatus: useConnectionStatus(),
    hasError: useHasSyncError(),
    entries: useOutboxEntries(),
    otherStaffEntries: useOtherStaffEntries(),
    hasRestoreNotice: useRestoreNotice() !== null,
  });

  // The SyncStatus route exists only once a branch is active and the first pull has finished.
  if (!description || !branch || !hasRecords || route.name === 'SyncStatus') return null;
  return (
    <Banner
      {...description}
      trailingIcon="chevron-forward"
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}

export function SyncBanner() {
  return (
    <>
      <SyncStateBanner />
      <ShiftMergeBanner />
      <EntryNoticesBanner />
      <CorruptEntriesBanner />
    </>
  );
}

import { useState } from 'react';

import { ListRow, SectionCard } from '../../../../components';
import { formatNumber } from '../../../../domain/money';
import { useTranslation } from '../../../../i18n/useTranslation';
import { MatchSheet } from './MatchSheet';
import { SelectRow } from './SelectRow';

const DATE_ORDERS = ['day_first', 'month_first'];

const getQuestionTile = (isAnswered) =>
  isAnswered ? { icon: 'checkmark', tone: 'success' } : { icon: 'help', tone: 'warning' };

/** Asks what the file leaves open. Renders nothing if it leaves nothing open. */
export function QuestionsCard({ flow, disabled }) {
  const { t } = useTranslation('imports');
  const [isMatchSheetOpen, setIsMatchSheetOpen] = useState(false);
  const { upload, preview } = flow.draft;
  const { dateOrder } = upload;
  const count = preview.skippedRows.filter(({ code }) => code === 'uncertain_match').length;

  if (!preview.ambiguousDate && preview.uncertainCount === 0) return null;
  return (
    <>
      <SectionCard rows title={t('questions')} icon="help-circle-outline">
        {Boolean(preview.ambiguousDate) && (
          <SelectRow
            {...getQuestionTile(dateOrder)}
            title={t('dateOrder.title', { example: preview.ambiguousDate })}
            subtitle={t(dateOrder ? `dateOrder.${dateOrder}.label` : 'dateOrder.unanswered')}
            disabled={disabled}
            options={DATE_ORDERS.map((value) => ({
              value,
              label: t(`dateOrder.${value}.label`),
              subtitle: t(`dateOrder.${value}.example`),
            }))}
            value={dateOrder}
            onSelect={(value) => flow.changeOptions({ dateOrder: value })}
          />
        )}
        {preview.uncertainCount > 0 && (
          <ListRow
            {...getQuestionTile(count === 0)}
            title={t('matches.title')}
            subtitle={
              count === 0
                ? t('matches.answered')
                : t('matches.unanswered', { count, formattedCount: formatNumber(count) })
            }
            disabled={disabled}
            onPress={() => setIsMatchSheetOpen(true)}
          />
        )}
      </SectionCard>
      {isMatchSheetOpen && (
        <MatchSheet
          matches={preview.uncertainMatches}
          upload={upload}
          onSave={flow.changeOptions}
          onClose={() => setIsMatchSheetOpen(false)}
        />
      )}
    </>
  );
}

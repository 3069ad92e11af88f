import { Fragment } from 'react';

import {
  Button,
  Card,
  Column,
  DateInput,
  FieldFrame,
  Row,
  SwitchRow,
} from '../../../../components';
import { LIMITS } from '../../../../domain/limits';
import { endsNextDay } from '../../../../domain/queue/openingHours';
import { useTranslation } from '../../../../i18n/useTranslation';
import { addBreak, canSplitPeriod, DEFAULT_PERIOD, removeBreak } from './periods';

const MAX_DAY_PERIOD_COUNT = LIMITS.maxOpeningPeriodCount / 7;

function PeriodInputs({ dayName, period, onChange }) {
  const { t } = useTranslation('bookings');
  const labels = {
    opensAt: t('hours.opensAt'),
    closesAt: t(endsNextDay(period) ? 'hours.closesNextDay' : 'hours.closesAt'),
  };

  return (
    <Row gap="md" align="flex-end">
      {Object.entries(labels).map(([name, label]) => (
        <FieldFrame key={name} flex label={label}>
          <DateInput
            mode="time"
            accessibilityLabel={`${label}, ${dayName}`}
            value={period[name]}
            onChange={(time) => onChange({ ...period, [name]: time })}
          />
        </FieldFrame>
      ))}
    </Row>
  );
}

export function DayCard({ dayName, periods, error, onChange, onCopy }) {
  const { t } = useTranslation('bookings');
  const isOpen = periods.length > 0;
  const canAddBreak = periods.length < MAX_DAY_PERIOD_COUNT && periods.some(canSplitPeriod);

  function renderButton(labelKey, icon, onPress) {
    const label = t(labelKey);
    return (
      <Button
        variant="text"
        size="small"
        icon={icon}
        label={label}
        accessibilityLabel={`${label}, ${dayName}`}
        onPress={onPress}
      />
    );
  }

  function renderPeriod(period, index) {
    const joinPeriods = () => onChange(removeBreak(periods, index));
    const replacePeriod = (changed) =>
      onChange(periods.map((other) => (other === period ? changed : other)));
    return (
      <Fragment key={index}>
        {index > 0 && renderButton('hours.removeBreak', 'close', joinPeriods)}
        <PeriodInputs dayName={dayName} period={period} onChange={replacePeriod} />
      </Fragment>
    );
  }

  return (
    <Card rows>
      <Column gap="xs">
        <SwitchRow
          title={dayName}
          subtitle={!isOpen && t('absences.closed')}
          value={isOpen}
          onChange={(opens) => onChange(opens ? [DEFAULT_PERIOD] : [])}
        />
        {isOpen && (
          <>
            <FieldFrame error={error}>{periods.map(renderPeriod)}</FieldFrame>
            <Row wrap justify="space-between" gap="none">
              {canAddBreak &&
                renderButton('hours.addBreak', 'cafe-outline', () => onChange(addBreak(periods)))}
              {renderButton('hours.copy', 'copy-outline', onCopy)}
            </Row>
          </>
        )}
      </Column>
    </Card>
  );
}

import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Chip, ErrorState, FieldFrame, Notice, Row, Skeleton } from '../../../../components';
import { formatTime } from '../../../../domain/dates';
import { joinDetails } from '../../../../domain/text';
import { formatTimeZone } from '../../../../domain/timeZones';
import { useTranslation } from '../../../../i18n/useTranslation';
import { useStyles } from './styles';

function TimeChoices({ query, timeZone, value, onChange }) {
  const { t } = useTranslation('bookings');
  const styles = useStyles();

  if (query.isLoading) return <Skeleton height={80} />;
  if (!query.data && query.error) {
    return <ErrorState compact error={query.error} onRetry={query.refetch} />;
  }
  if (!query.data) return <Notice message={t('form.servicesFirst')} />;
  if (query.data.length === 0) return <Notice tone="warning" message={t('form.noFreeTimes')} />;
  return (
    <Row wrap gap="none" style={styles.times}>
      {query.data.map((startsAt) => (
        <View key={startsAt} style={styles.time}>
          <Chip
            fill
            role="radio"
            label={formatTime(startsAt, timeZone)}
            selected={startsAt === value}
            onPress={() => onChange(startsAt)}
          />
        </View>
      ))}
    </Row>
  );
}

/** `query` has the free times. `isUnavailable` says that the chosen time is not among them. */
export function TimeField({ control, query, timeZone, isUnavailable }) {
  const { t } = useTranslation('bookings');
  const rules = { required: t('form.timeRequired') };
  const { field, fieldState } = useController({ control, name: 'startsAt', rules });
  const problem = isUnavailable
    ? t('form.timeUnavailable', { time: formatTime(field.value, timeZone) })
    : fieldState.error?.message;

  return (
    <FieldFrame label={joinDetails([t('form.freeTimes'), formatTimeZone(timeZone)])}>
      {/* Above the times, which can fill more than the screen. */}
      {problem && <Notice tone="danger" message={problem} />}
      <TimeChoices
        query={query}
        timeZone={timeZone}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

import { useState } from 'react';

import { Chip, OptionSheet, Row, SegmentedControl } from '../../../../components';
import { compareNames } from '../../../../domain/text';
import { useStaffList } from '../../../../hooks/staff';
import { useTranslation } from '../../../../i18n/useTranslation';
import { FLAG_TYPES, LOG_TYPES } from './describeEvent';

function FilterChip({ name, icon, options, filters, onChange }) {
  const { t } = useTranslation('activity');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const value = filters[name];
  const allOptions = [{ value: null, label: t(`filters.${name}.all`) }, ...options];

  return (
    <>
      <Chip
        icon={icon}
        label={allOptions.find((option) => option.value === value)?.label}
        selected={value !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        visible={isSheetOpen}
        title={t(`filters.${name}.title`)}
        options={allOptions}
        value={value}
        onSelect={(newValue) => onChange({ ...filters, [name]: newValue })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

export function ActivityFilters({ filters, onChange }) {
  const { t } = useTranslation('activity');
  const staffList = [...useStaffList()].sort(compareNames);
  const types = filters.flaggedOnly ? FLAG_TYPES : [...LOG_TYPES, ...FLAG_TYPES];

  return (
    <>
      <SegmentedControl
        options={[
          { value: true, label: t('needsLook') },
          { value: false, label: t('everything') },
        ]}
        value={filters.flaggedOnly}
        onChange={(flaggedOnly) => onChange({ ...filters, flaggedOnly, type: null })}
      />
      <Row wrap>
        <FilterChip
          name="staff"
          icon="person-outline"
          options={staffList.map(({ id, name }) => ({ value: id, label: name }))}
          filters={filters}
          onChange={onChange}
        />
        <FilterChip
          name="type"
          icon="funnel-outline"
          options={types.map((value) => ({ value, label: t(`types.${value}`) }))}
          filters={filters}
          onChange={onChange}
        />
      </Row>
    </>
  );
}

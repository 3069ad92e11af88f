import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, OptionSheet, SectionCard, SwitchRow } from '../../../../components';
import { translateEnum } from '../../../../domain/enums';
import { joinDetails } from '../../../../domain/text';

export const isMissingColumn = (field) => field.isRequired && field.columnIndex === null;

function getFieldTile(field) {
  if (isMissingColumn(field)) return { icon: 'alert', tone: 'danger' };
  if (field.columnIndex === null) return { icon: 'remove', tone: 'neutral' };
  return { icon: 'checkmark', tone: 'success' };
}

export function ColumnsCard({
  preview: { columns, fields },
  hasHeader,
  disabled,
  onChooseColumn,
  onChangeHasHeader,
}) {
  const { t } = useTranslation('imports');
  const [isExpanded, setIsExpanded] = useState(fields.some(isMissingColumn));
  const [editedField, setEditedField] = useState(null);
  const shownFields = fields.filter(
    (field) => isExpanded || field.isRequired || field.columnIndex !== null,
  );

  const columnOptions = columns.map(({ header, example }, index) => ({
    value: index,
    label: header || t('columns.unnamed', { number: index + 1 }),
    subtitle: example,
  }));

  function describeColumn(field) {
    if (isMissingColumn(field)) return t('columns.missing');
    if (field.columnIndex === null) return t('columns.ignored');
    const { label, subtitle } = columnOptions[field.columnIndex];
    return joinDetails([label, subtitle]);
  }

  return (
    <>
      <SectionCard rows title={t('columns.title')} icon="grid-outline">
        {isExpanded && (
          <SwitchRow
            title={t('columns.hasHeader')}
            subtitle={t('columns.hasHeaderHint')}
            value={hasHeader}
            disabled={disabled}
            onChange={onChangeHasHeader}
          />
        )}
        {shownFields.map((field) => (
          <ListRow
            key={field.field}
            {...getFieldTile(field)}
            title={translateEnum(t, 'fields', field.field)}
            subtitle={describeColumn(field)}
            disabled={disabled}
            onPress={() => setEditedField(field)}
          />
        ))}
        {!isExpanded && (
          <Button
            variant="text"
            size="small"
            trailingIcon="chevron-down"
            label={t('columns.showMore')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </SectionCard>
      {editedField && (
        <OptionSheet
          title={t('columns.choose', { field: translateEnum(t, 'fields', editedField.field) })}
          options={
            editedField.isRequired
              ? columnOptions
              : [{ value: null, label: t('columns.ignored') }, ...columnOptions]
          }
          value={editedField.columnIndex}
          onSelect={(columnIndex) => onChooseColumn(editedField.field, columnIndex)}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}

import { useState } from 'react';

import { Button, ListRow, Notice, OptionSheet, SectionCard } from '../../../../components';
import { translateEnum } from '../../../../domain/enums';
import { joinDetails } from '../../../../domain/text';
import { useTranslation } from '../../../../i18n/useTranslation';
import { SelectRow } from './SelectRow';

export const isMissingColumn = (field) => field.isRequired && field.columnIndex === null;

function getFieldTile(field) {
  if (isMissingColumn(field)) return { icon: 'alert', tone: 'danger' };
  if (field.columnIndex === null) return { icon: 'remove', tone: 'neutral' };
  return { icon: 'checkmark', tone: 'success' };
}

function HeaderRowSelect({ preview: { headerRowNumbers, headerCandidates }, ...selectProps }) {
  const { t } = useTranslation('imports');
  const describeRow = (rowNumber) => t('rowNumber', { rowNumber });
  const rowOptions = headerCandidates.map(({ rowNumber, text }) => ({
    value: rowNumber,
    label: text,
    subtitle: describeRow(rowNumber),
  }));

  return (
    <SelectRow
      icon="reorder-four-outline"
      title={t('columns.headerRow')}
      subtitle={joinDetails(headerRowNumbers.map(describeRow)) || t('columns.noHeader')}
      options={[{ value: null, label: t('columns.noHeader') }, ...rowOptions]}
      value={headerRowNumbers[0]}
      {...selectProps}
    />
  );
}

export function ColumnsCard({ preview, disabled, onChooseColumn, onChooseHeaderRow }) {
  const { t } = useTranslation('imports');
  const { columns, fields, headerCandidates, unusedColumns } = preview;
  const [isExpanded, setIsExpanded] = useState(false);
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
        {headerCandidates.length > 0 && (
          <HeaderRowSelect preview={preview} disabled={disabled} onSelect={onChooseHeaderRow} />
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
      {unusedColumns.length > 0 && (
        <Notice
          title={t('columns.unused')}
          message={unusedColumns.map(({ header, example }) => header || `“${example}”`).join(', ')}
        />
      )}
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

import { Button, Card, ListRow } from '../../../../components';
import { formatNumber } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useSortedBranches } from '../../../../hooks/branches';
import { useTranslation } from '../../../../i18n/useTranslation';
import { SelectRow } from './SelectRow';

export function FileCard({ flow, disabled }) {
  const { t } = useTranslation('imports');
  const branches = useSortedBranches();
  const { upload, preview } = flow.draft;
  const { rowCount, sheetName, sheetNames, stockBranchId } = preview;
  const unusedSheetNames = sheetNames.filter((name) => name !== sheetName);
  const stockBranch = branches.find(({ id }) => id === stockBranchId);

  return (
    <Card rows>
      <ListRow
        icon="document-text-outline"
        title={upload.document.name}
        subtitle={t('rowCount', { count: rowCount, formattedCount: formatNumber(rowCount) })}
        action={
          <Button
            variant="soft"
            size="small"
            label={t('changeFile')}
            disabled={disabled}
            onPress={() => flow.chooseFile(upload.importType)}
          />
        }
      />
      {unusedSheetNames.length > 0 && (
        <SelectRow
          icon="layers-outline"
          title={t('sheet')}
          subtitle={joinDetails([
            sheetName,
            t('unusedSheets', { names: unusedSheetNames.join(', ') }),
          ])}
          disabled={disabled}
          options={sheetNames.map((name) => ({ value: name, label: name }))}
          value={sheetName}
          onSelect={(name) => flow.changeLayout({ sheetName: name })}
        />
      )}
      {stockBranch && branches.length > 1 && (
        <SelectRow
          icon="storefront-outline"
          title={t('stockBranch')}
          subtitle={stockBranch.name}
          disabled={disabled}
          options={branches.map(({ id, name }) => ({ value: id, label: name }))}
          value={stockBranchId}
          onSelect={(branchId) => flow.changeOptions({ branchId })}
        />
      )}
    </Card>
  );
}

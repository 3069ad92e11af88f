import { useState } from 'react';

import { ListRow } from '../../../../components';
import { ExcerptCard } from '../../../../containers/lists/ExcerptCard';
import { formatNumber, formatPercent } from '../../../../domain/money';
import { joinDetails } from '../../../../domain/text';
import { useTranslation } from '../../../../i18n/useTranslation';
import { CategorySheet } from './CategorySheet';

const DEFAULT_SETTING = { type: 'service', commissionPct: null };

function CategoryRow({ item: { category, setting, disabled, onPress } }) {
  const { t, i18n } = useTranslation('imports');
  const count = category.itemCount;
  const percent = formatPercent(setting.commissionPct ?? 0, i18n.language);

  return (
    <ListRow
      title={category.name || t('categories.unnamed')}
      subtitle={joinDetails([
        t('categories.itemCount', { count, formattedCount: formatNumber(count) }),
        category.untypedCount > 0 && t(setting.type),
        category.noCommissionCount > 0 && t('commission', { rate: percent }),
      ])}
      disabled={disabled}
      onPress={onPress}
    />
  );
}

/** Sets a type and a commission per category, for the new items whose rows have none. */
export function CategoriesCard({ categories, settings = {}, disabled, onChange }) {
  const { t } = useTranslation('imports');
  const [editedCategory, setEditedCategory] = useState(null);
  const getSetting = ({ name }) => ({ ...DEFAULT_SETTING, ...settings[name] });

  return (
    <>
      <ExcerptCard
        title={t('categories.title')}
        icon="pricetags-outline"
        items={categories.map((category) => ({
          id: `category:${category.name}`,
          category,
          setting: getSetting(category),
          disabled,
          onPress: () => setEditedCategory(category),
        }))}
        RowComponent={CategoryRow}
      />
      {editedCategory && (
        <CategorySheet
          category={editedCategory}
          setting={getSetting(editedCategory)}
          onSave={(setting) => onChange({ ...settings, [editedCategory.name]: setting })}
          onClose={() => setEditedCategory(null)}
        />
      )}
    </>
  );
}

import { useState } from 'react';

import { List, SectionCard, Sheet } from '../../components';
import { useTranslation } from '../../i18n/useTranslation';

const EXCERPT_ROW_COUNT = 4;

const getId = (item) => item.id;

/** Shows the first of `items` in a card, and all of them in a sheet whose List takes `listProps`. */
export function ExcerptCard({
  title,
  icon,
  items,
  RowComponent,
  keyExtractor = getId,
  ...listProps
}) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const seeAllAction = { label: t('seeAll'), onPress: () => setIsSheetOpen(true) };

  return (
    <>
      <SectionCard
        rows
        title={title}
        icon={icon}
        action={items.length > EXCERPT_ROW_COUNT && seeAllAction}
      >
        {items.slice(0, EXCERPT_ROW_COUNT).map((item) => (
          <RowComponent key={keyExtractor(item)} item={item} />
        ))}
      </SectionCard>
      <Sheet
        visible={isSheetOpen}
        title={title}
        scroll={false}
        onClose={() => setIsSheetOpen(false)}
      >
        <List
          grouped
          data={items}
          keyExtractor={keyExtractor}
          renderItem={({ item }) => <RowComponent item={item} />}
          {...listProps}
        />
      </Sheet>
    </>
  );
}

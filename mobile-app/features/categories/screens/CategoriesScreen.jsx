import { CATEGORY_KINDS, findLeastUsedColor } from '@kinpurse/domain';
import Plus from 'lucide-react-native/icons/plus';
import Shapes from 'lucide-react-native/icons/shapes';
import Tags from 'lucide-react-native/icons/tags';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  CategoryIcon,
  EmptyState,
  ListRow,
  Screen,
  SegmentedControl,
  SkeletonList,
} from '../../../components';
import { useLocale, useSheet } from '../../../hooks';
import { createId, useDocuments, useIsCollectionLoaded } from '../../../services';
import { EditorSheet } from '../components/EditorSheet';

const TABS = [...CATEGORY_KINDS, 'tags'];
const DEFAULT_ICON = 'tag';

export function CategoriesScreen() {
  const { t } = useTranslation('categories');
  const locale = useLocale();
  const [tab, setTab] = useState(TABS[0]);
  const editorSheet = useSheet(EditorSheet);

  const isTagsTab = tab === 'tags';
  const [itemType, collectionName] = isTagsTab ? ['tag', 'tags'] : ['category', 'categories'];
  const documents = useDocuments(collectionName);
  const isLoaded = useIsCollectionLoaded(collectionName);
  const items = useMemo(() => {
    const collator = new Intl.Collator(locale);
    return documents
      .filter(({ kind }) => isTagsTab || kind === tab)
      .sort((left, right) => collator.compare(left.name, right.name));
  }, [documents, isTagsTab, locale, tab]);

  const openEditor = (item, isNew = false) => editorSheet.open({ itemType, item, isNew });

  function addItem() {
    const color = findLeastUsedColor(items);
    openEditor(
      { id: createId(), name: '', color, ...(!isTagsTab && { kind: tab, icon: DEFAULT_ICON }) },
      true,
    );
  }

  return (
    <Screen
      title={t('title')}
      footer={<Button icon={Plus} label={t(`${itemType}.add`)} onPress={addItem} />}
    >
      <SegmentedControl
        label={t('title')}
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {items.length > 0 && (
        <Card variant="list">
          {items.map((item) => (
            <ListRow
              key={item.id}
              title={item.name}
              titleLineCount={4}
              leading={<CategoryIcon category={{ icon: DEFAULT_ICON, ...item }} />}
              onPress={() => openEditor(item)}
            />
          ))}
        </Card>
      )}
      {items.length === 0 && !isLoaded && <SkeletonList />}
      {items.length === 0 && isLoaded && (
        <EmptyState
          icon={isTagsTab ? Tags : Shapes}
          title={t(`${itemType}.emptyTitle`)}
          message={t(`${itemType}.emptyMessage`)}
        />
      )}
      {editorSheet.render()}
    </Screen>
  );
}

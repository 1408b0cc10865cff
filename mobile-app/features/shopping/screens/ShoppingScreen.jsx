import { isItemOnList, listItemSuggestions } from '@kinpurse/domain';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  Screen,
  SkeletonList,
  Stack,
} from '../../../components';
import { spacing } from '../../../constants/theme';
import { updateSettings, useSettings, useSheet, useStableCallback } from '../../../hooks';
import { useDocuments, useIsCollectionLoaded } from '../../../services';
import { ShoppingSuggestions } from '../../assistant';
import { AddItemBar } from '../components/AddItemBar';
import { CheckoutBar } from '../components/CheckoutBar';
import { ItemList } from '../components/ItemList';
import { ItemSheet } from '../components/ItemSheet';
import { ListSheet } from '../components/ListSheet';
import { useShoppingItems } from '../hooks/useShoppingItems';

const selectList = (lastShoppingListId) => updateSettings({ lastShoppingListId });

export function ShoppingScreen() {
  const { t } = useTranslation('shopping');
  const lists = useDocuments('shoppingLists');
  const areListsLoaded = useIsCollectionLoaded('shoppingLists');
  const isLoaded = useIsCollectionLoaded('shoppingItems') && areListsLoaded;
  const selectedListId = useSettings((settings) => settings.lastShoppingListId);
  const listSheet = useSheet(ListSheet);
  const itemSheet = useSheet(ItemSheet);

  const list = isLoaded ? (lists.find(({ id }) => id === selectedListId) ?? lists[0]) : undefined;
  const listId = list?.id;
  const items = useShoppingItems();
  const suggestions = useMemo(() => listItemSuggestions(items, listId), [items, listId]);
  const listedItems = items.filter((item) => item.listId === listId && isItemOnList(item));
  const checkedItems = listedItems.filter((item) => item.checked);

  const editItem = useStableCallback((item) => itemSheet.open({ item }));
  const addAction = { icon: ListPlus, label: t('list.add'), onPress: () => listSheet.open() };

  return (
    <>
      <Screen
        title={list && lists.length === 1 ? list.name : t('title')}
        // The selected list's chip may be scrolled out of view.
        subtitle={lists.length > 1 ? list?.name : undefined}
        scroll={!list}
        actions={
          list && (
            <>
              <IconButton
                icon={Pencil}
                iconSize={20}
                label={t('list.edit')}
                onPress={() => listSheet.open({ list })}
              />
              <IconButton {...addAction} />
            </>
          )
        }
        footer={
          checkedItems.length > 0 && <CheckoutBar listId={listId} checkedItems={checkedItems} />
        }
      >
        {!isLoaded && <SkeletonList />}
        {isLoaded && !list && (
          <EmptyState
            icon={ShoppingCart}
            title={t('empty.title')}
            message={t('empty.message')}
            action={addAction}
          />
        )}
        {list && (
          <Stack gap="xs" style={styles.controls}>
            {lists.length > 1 && (
              <ChipRow role="radiogroup" aria-label={t('list.choose')}>
                {lists.map(({ id, name }) => (
                  <Chip
                    key={id}
                    role="radio"
                    label={name}
                    isSelected={id === listId}
                    onPress={() => selectList(id)}
                  />
                ))}
              </ChipRow>
            )}
            <AddItemBar listId={listId} listedItems={listedItems} suggestions={suggestions} />
          </Stack>
        )}
        {list && (
          <ItemList
            key={listId}
            items={listedItems}
            footer={<ShoppingSuggestions listId={listId} />}
            reachesTabBar={checkedItems.length === 0}
            onEditItem={editItem}
          />
        )}
      </Screen>
      {listSheet.render({ onSaved: selectList })}
      {itemSheet.render()}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});

import { isItemOnList, listItemSuggestions } from '@kinpurse/domain';
import { useIsFocused } from '@react-navigation/native';
import { router } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import ListX from 'lucide-react-native/icons/list-x';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  Row,
  Screen,
  SkeletonList,
  Stack,
} from '../../../components';
import { spacing } from '../../../constants/theme';
import { showErrorToast, updateSettings, useSettings } from '../../../hooks';
import { createId, useDocuments, useIsCollectionLoaded } from '../../../services';
import { ShoppingSuggestions } from '../../assistant';
import { AddItemBar } from '../components/AddItemBar';
import { ItemList } from '../components/ItemList';
import { ItemSheet } from '../components/ItemSheet';
import { ListSheet } from '../components/ListSheet';
import { useShoppingItems } from '../hooks/useShoppingItems';
import { removeItems } from '../services/shoppingItems';

const selectList = (lastShoppingListId) => updateSettings({ lastShoppingListId });

function CheckoutBar({ listId, checkedItems }) {
  const { t } = useTranslation('shopping');
  return (
    <Row>
      <IconButton
        icon={ListX}
        variant="tinted"
        tone="primary"
        label={t('checkout.clearChecked')}
        onPress={() => removeItems(checkedItems).catch(showErrorToast)}
      />
      <Stack flex={1}>
        <Button
          label={t('checkout.start', { count: checkedItems.length })}
          onPress={() => router.navigate(`/checkout?listId=${listId}`)}
        />
      </Stack>
    </Row>
  );
}

export function ShoppingScreen() {
  const { t } = useTranslation('shopping');
  const isFocused = useIsFocused();
  const lists = useDocuments('shoppingLists');
  const areListsLoaded = useIsCollectionLoaded('shoppingLists');
  const isLoaded = useIsCollectionLoaded('shoppingItems') && areListsLoaded;
  const selectedListId = useSettings((settings) => settings.lastShoppingListId);
  const [listEditor, setListEditor] = useState(null);
  const [itemEditor, setItemEditor] = useState(null);

  const list = isLoaded ? (lists.find(({ id }) => id === selectedListId) ?? lists[0]) : undefined;
  const listId = list?.id;
  const items = useShoppingItems();
  const suggestions = useMemo(() => listItemSuggestions(items, listId), [items, listId]);
  const listedItems = items.filter((item) => item.listId === listId && isItemOnList(item));
  const checkedItems = listedItems.filter((item) => item.checked);

  const editList = (editedList) => setListEditor({ key: createId(), list: editedList });
  const editItem = useCallback((item) => setItemEditor({ key: createId(), item }), []);
  const addAction = { icon: ListPlus, label: t('list.add'), onPress: () => editList() };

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
                onPress={() => editList(list)}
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
        {/* A hidden FlashList can freeze a browser tab. */}
        {list && isFocused && (
          <ItemList
            key={listId}
            items={listedItems}
            footer={<ShoppingSuggestions listId={listId} />}
            reachesTabBar={checkedItems.length === 0}
            onEditItem={editItem}
          />
        )}
      </Screen>
      {listEditor && <ListSheet key={listEditor.key} list={listEditor.list} onSaved={selectList} />}
      {itemEditor && <ItemSheet key={itemEditor.key} item={itemEditor.item} />}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});

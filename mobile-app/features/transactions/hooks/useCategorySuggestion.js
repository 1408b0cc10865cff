import { buildNoteIndex, suggestCategoryId } from '@kinpurse/domain';

import { useDocumentMap, useReplicaQuery } from '../../../services';

const RECENT_NOTES_SQL = `
  SELECT json_group_array(json_object('note', note, 'categoryId', categoryId, 'type', type, 'date', date))
  FROM (SELECT note, categoryId, type, date FROM transactions ORDER BY date DESC LIMIT 2000)
  WHERE note <> '' AND categoryId IS NOT NULL`;

const loadNoteIndex = async (database) =>
  buildNoteIndex(await database.selectJson(RECENT_NOTES_SQL));

/** Returns the category that recent transactions of `type` used with `note`, or `undefined`. */
export function useCategorySuggestion({ note, type }) {
  const categories = useDocumentMap('categories');
  const { data: noteIndex } = useReplicaQuery('noteIndex', loadNoteIndex);
  return (
    noteIndex &&
    categories.get(suggestCategoryId(note, { noteIndex, type, categoryIds: categories }))
  );
}

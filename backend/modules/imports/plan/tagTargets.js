import { CATEGORY_COLORS, foldText, LIMITS } from '@kinpurse/domain';

import { getCreatedDocumentId } from './fingerprints.js';
import { truncateText } from './truncateText.js';

/** Matches tag names to the household's tags. Returns the tags to create and the ids by name. */
export function resolveTags(rows, state) {
  const tagsByKey = new Map(state.tags.map((tag) => [foldText(tag.name), tag]));
  const tagIdsByName = new Map();
  const newTags = [];
  for (const tagName of new Set(rows.flatMap(({ tagNames }) => tagNames))) {
    const name = truncateText(tagName, LIMITS.nameLength);
    const key = foldText(name);
    if (!tagsByKey.has(key)) {
      const color = CATEGORY_COLORS[tagsByKey.size % CATEGORY_COLORS.length];
      newTags.push({ id: getCreatedDocumentId(state, key), name, color });
      tagsByKey.set(key, newTags.at(-1));
    }
    tagIdsByName.set(tagName, tagsByKey.get(key).id);
  }
  return { newTags, tagIdsByName };
}

const CHARACTER_FOLDS = { ς: 'σ', œ: 'oe', æ: 'ae', ß: 'ss', '’': "'" };

/** Folds case, accents and ligatures, so that `Café` matches `cafe` and `ΚΑΦΕΣ` matches `καφές`. */
export function foldText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ςœæß’]/g, (character) => CHARACTER_FOLDS[character]);
}

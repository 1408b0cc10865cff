import { addLexiconEntry, findLexiconTags } from './lexicon.js';
import { toPhraseKey, tokenize } from './tokenize.js';

const MIN_NAME_WORD_LENGTH = 3;

/** Lists the words of `name` that can identify it alone: "Revolut" in "My Revolut card". */
function listDistinctiveWords(name, language) {
  return tokenize(name)
    .filter(({ kind, key }) => kind === 'word' && key.length >= MIN_NAME_WORD_LENGTH)
    .map(({ key }) => key)
    .filter((key) => {
      const tags = findLexiconTags(language.lexicon, key);
      return !tags || tags.concept || tags.accountTypes || tags.currencies;
    });
}

function addAccountWords(lexicon, accounts, language) {
  const wordsByAccount = new Map(
    accounts.map((account) => [account, listDistinctiveWords(account.name, language)]),
  );
  for (const word of [...wordsByAccount.values()].flat()) {
    const partlyNamedAccounts = accounts.filter((account) =>
      wordsByAccount.get(account).includes(word),
    );
    addLexiconEntry(lexicon, word, { partlyNamedAccounts });
  }
}

/** Builds the lexicon of the household's own names. */
export function buildHouseholdLexicon({
  accounts,
  categories,
  members,
  goals,
  shoppingLists,
  language,
}) {
  const lexicon = new Map();
  const addName = (name, tags) => addLexiconEntry(lexicon, toPhraseKey(name), tags);
  const addNameAndWords = (name, tags) => {
    for (const phrase of [name, ...listDistinctiveWords(name, language)]) addName(phrase, tags);
  };

  for (const account of accounts) addName(account.name, { namedAccount: account });
  addAccountWords(lexicon, accounts, language);
  for (const { id, name } of categories) {
    addName(name, { categoryId: id });
    addName(name.replace(/s$/i, ''), { categoryId: id });
  }
  for (const { id, name } of members) addNameAndWords(name, { memberId: id });
  for (const { id, name } of goals) addNameAndWords(name, { goalId: id });
  for (const { id, name } of shoppingLists) addName(name, { listId: id });
  return lexicon;
}

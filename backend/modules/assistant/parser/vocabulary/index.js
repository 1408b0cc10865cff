import recognizers from '@microsoft/recognizers-text-number';
import { grammar as greekGrammar } from './el/grammar.js';
import { keywords as greekKeywords } from './el/keywords.js';
import { grammar as englishGrammar } from './en/grammar.js';
import { keywords as englishKeywords } from './en/keywords.js';
import { grammar as spanishGrammar } from './es/grammar.js';
import { keywords as spanishKeywords } from './es/keywords.js';
import { grammar as frenchGrammar } from './fr/grammar.js';
import { keywords as frenchKeywords } from './fr/keywords.js';

/**
 * Each language as data. A phrase list is one comma-separated string, matched without case, accents
 * or hyphens. A `dates` or `periods` entry is `[pattern, English phrase]`, the first match winning;
 * in a pattern, `|` separates alternatives, `?` marks an optional element and `{name}` is a slot.
 *
 * Each name in `cues` becomes a tag of its phrases. Those that are not self-explanatory:
 * - `price` precedes an amount, while `label` precedes, and `measure` and `counter` follow, a number
 *   that is not one. `uncountable` nouns end like plurals but follow an amount: "5 groceries".
 * - `gain` means income only when the amount is its object, and `distributive` covers later entries.
 * - `settlement` after a card means paying it off.
 * - `aside` precedes, and `asideSuffix` follows, money that was not paid: "instead of $30".
 * - `unrealized` opens a plan or a debt, and `state` precedes what someone has or is: "I have 500".
 *   `offTopic` words mark conversation, in which a bare number is not an amount.
 * - A `planNoun` is `unrealized`, and a `labelNoun` is a `label`, unless it is part of what was
 *   bought: "budget hotel 80", "bike pump 15".
 * - A `reference` noun precedes, and a `fare` follows, a number that is an identifier if an amount
 *   comes after it: "order 4471 pizza 22", "bus 42 fare 3".
 * - A `payer` is someone outside the household, who is the source of income before a `pay` verb or
 *   after an `origin`: "Dad gave 50", "50 from Dad". A `remittance` names the money itself.
 * - A `twoWay` noun is income unless a purchase precedes it: "interest 4", but "mortgage interest 400".
 * - `balance` labels the closing figure of a bank's message, and `catchAll` names a category such as
 *   "Other". A `staple` never qualifies the next product: "milk bread" is two items.
 * - `multiplierOnly` words never start a number: "2 grand", but not "Grand Hotel".
 * - `questionOnly` names a report only in a question, and `weakReport` and `lightVerb` only among
 *   known words. A `lightVerb` also yields to any other report.
 *
 * `traits.joinedMultiple` is the multiple after which "and" continues a number: 100 in "a hundred
 * and five", and 10 in "treinta y cinco".
 */
export const VOCABULARIES = {
  en: { ...englishGrammar, keywords: englishKeywords, numerals: recognizers.EnglishNumeric },
  es: { ...spanishGrammar, keywords: spanishKeywords, numerals: recognizers.SpanishNumeric },
  fr: { ...frenchGrammar, keywords: frenchKeywords, numerals: recognizers.FrenchNumeric },
  el: { ...greekGrammar, keywords: greekKeywords },
};

import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildNoteIndex, foldText, suggestCategoryId } from './index.js';
import { createInput } from './testing/fixtures.js';

const noteIndex = buildNoteIndex(
  [
    { note: 'Lidl 0412', categoryId: 'groceries' },
    { note: 'LIDL', categoryId: 'groceries' },
    { note: 'Lidl', categoryId: 'gifts', date: '2027-03-20' },
    { note: 'Uber', categoryId: 'transport' },
    { note: 'Uber Eats', categoryId: 'dining' },
    { note: 'Καφές', categoryId: 'groceries', date: '2027-01-01' },
    { note: 'Καφές', categoryId: 'dining' },
  ].map(createInput),
);

describe('suggestCategoryId', () => {
  it('prefers the most used category, then the most recent', () => {
    assert.equal(suggestCategoryId('lidl #77', { noteIndex }), 'groceries');
    assert.equal(suggestCategoryId('ΚΑΦΕΣ', { noteIndex }), 'dining');
  });

  it('matches the longest known note inside a new one, by whole words', () => {
    assert.equal(suggestCategoryId('Friday Uber Eats order', { noteIndex }), 'dining');
    assert.equal(suggestCategoryId('Uber to the airport', { noteIndex }), 'transport');
    assert.equal(suggestCategoryId('Aubergines', { noteIndex }), null);
  });

  it('skips deleted categories and other transaction types', () => {
    assert.equal(
      suggestCategoryId('Lidl', { noteIndex, categoryIds: new Set(['gifts']) }),
      'gifts',
    );
    assert.equal(suggestCategoryId('Lidl', { noteIndex, type: 'income' }), null);
  });
});

describe('foldText', () => {
  it('folds case, accents, ligatures and the final sigma', () => {
    assert.equal(foldText('Œufs d’Été, Niño, Καφές'), "oeufs d'ete, nino, καφεσ");
  });
});

const EXAMPLE_COUNT = 3;

/**
 * A question for the user, answered by setting `importMapping[field]` to one of `options`. Rows are
 * read with the likeliest option until then. An example's `values` are its readings by option.
 */
export function createAmbiguity(field, options, items, readItem) {
  const examples = items.slice(0, EXAMPLE_COUNT).map((item) => ({
    line: item.line,
    text: item.text,
    currency: item.currency ?? null,
    values: options.map((option) => readItem(item, option)),
  }));
  return { field, options, examples };
}

/** Returns a function from an offset in `text` to its line number. Offsets must not decrease. */
export function createLineCounter(text) {
  let line = 1;
  let lineEndOffset = text.indexOf('\n');
  return (offset) => {
    while (lineEndOffset !== -1 && lineEndOffset < offset) {
      line += 1;
      lineEndOffset = text.indexOf('\n', lineEndOffset + 1);
    }
    return line;
  };
}

import { useState } from 'react';

import { ListRow } from '../../../components';
import { ExcludedRowsSheet } from './ExcludedRowsSheet';

/** A list row that opens `rows` in a sheet. Renders nothing without rows. */
export function ExcludedRowsLink({ rows, title, ...listRowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  if (rows.length === 0) return null;
  return (
    <>
      <ListRow title={title} onPress={() => setIsOpen(true)} {...listRowProps} />
      <ExcludedRowsSheet
        title={title}
        rows={rows}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';

const PAGE_SIZE = 20;

/** Renders a long list a page at a time, inside a screen that already scrolls. */
export function PagedItems({ items, renderItem }) {
  const { t } = useTranslation('common');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={t('actions.showMore', { remainingCount: items.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

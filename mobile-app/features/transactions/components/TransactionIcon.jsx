import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Flag from 'lucide-react-native/icons/flag';
import Scale from 'lucide-react-native/icons/scale';
import Split from 'lucide-react-native/icons/split';

import { CategoryIcon, IconCircle } from '../../../components';
import { useDocumentMap } from '../../../services';

export function TransactionIcon({
  transaction: { type, splits, categoryId, isOpeningBalance },
  size,
}) {
  const categories = useDocumentMap('categories');
  if (type === 'transfer') return <IconCircle icon={ArrowLeftRight} tone="info" size={size} />;
  if (type === 'adjustment')
    return <IconCircle icon={isOpeningBalance ? Flag : Scale} tone="secondary" size={size} />;
  if (splits) return <IconCircle icon={Split} size={size} />;
  return <CategoryIcon category={categories.get(categoryId)} size={size} />;
}

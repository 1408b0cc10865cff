import CircleDashed from 'lucide-react-native/icons/circle-dashed';

import { CATEGORY_ICON_COMPONENTS } from './categoryIconComponents';
import { IconCircle } from './IconCircle';

export const UNCATEGORIZED_COLOR = '#8492A6';

/** @param props.category `{ icon, color }`. Null or undefined draws the Uncategorized icon. */
export function CategoryIcon({ category, size, style }) {
  return (
    <IconCircle
      icon={CATEGORY_ICON_COMPONENTS[category?.icon] ?? CircleDashed}
      color={category?.color ?? UNCATEGORIZED_COLOR}
      size={size}
      style={style}
    />
  );
}

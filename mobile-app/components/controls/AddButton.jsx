import Plus from 'lucide-react-native/icons/plus';

import { IconButton } from './IconButton';

/** The header action of a list screen. `label` is its accessible name. */
export function AddButton({ label, onPress }) {
  return <IconButton icon={Plus} variant="tinted" tone="primary" label={label} onPress={onPress} />;
}

import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components';

export function DeleteButton({ onPress }) {
  const { t } = useTranslation('common');
  return <IconButton icon={Trash} tone="expense" label={t('actions.delete')} onPress={onPress} />;
}

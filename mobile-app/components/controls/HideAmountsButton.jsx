import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { updateSettings, useSettings } from '../../hooks';
import { IconButton } from './IconButton';

export function HideAmountsButton() {
  const { t } = useTranslation('common');
  const hideAmounts = useSettings((settings) => settings.hideAmounts);
  return (
    <IconButton
      icon={hideAmounts ? EyeOff : Eye}
      label={hideAmounts ? t('actions.showAmounts') : t('actions.hideAmounts')}
      tone={hideAmounts ? 'primary' : 'secondary'}
      variant={hideAmounts ? 'tinted' : 'plain'}
      onPress={() => updateSettings({ hideAmounts: !hideAmounts })}
    />
  );
}

import { ACCOUNT_VISIBILITIES, isPrivateAccount } from '@kinpurse/domain';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { FieldFrame, Notice, SegmentedControl } from '../../../components';

/** Chooses an account's visibility, and says exactly what other members will see. */
export function VisibilityField({ value, onChange, error }) {
  const { t } = useTranslation('accounts');
  const label = t('visibility.label');
  return (
    <FieldFrame label={label} error={error}>
      <SegmentedControl
        label={label}
        options={ACCOUNT_VISIBILITIES.map((visibility) => ({
          value: visibility,
          label: t(`visibility.${visibility}`),
        }))}
        value={value}
        onChange={onChange}
      />
      <Notice
        aria-live="polite"
        icon={isPrivateAccount({ visibility: value }) ? Lock : Users}
        message={t(`visibility.explanations.${value}`)}
      />
    </FieldFrame>
  );
}

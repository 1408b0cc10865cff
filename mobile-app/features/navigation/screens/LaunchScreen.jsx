import { useTranslation } from 'react-i18next';

import { Logo, Stack } from '../../../components';

export function LaunchScreen() {
  const { t } = useTranslation('common');
  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      flex={1}
      align="center"
      justify="center"
    >
      <Logo size={96} />
    </Stack>
  );
}

import { useTranslation } from 'react-i18next';

import { AppText, PagedItems } from '../../../../components';
import { AccountChoiceCard } from '../AccountChoiceCard';

export function AccountsStep({
  preview,
  options: { accountChoices },
  isLoading,
  reload,
  updateOptions,
}) {
  const { t } = useTranslation('imports');

  function renderSource(source) {
    const userChoice = accountChoices[source.key];
    // The server suggests `keepsBalance` for whichever account the user has selected.
    const isPreviewed = userChoice?.accountId && userChoice.accountId === source.choice.accountId;
    const buildChanges = (choice) => ({
      accountChoices: { ...accountChoices, [source.key]: choice },
    });
    return (
      <AccountChoiceCard
        key={source.key}
        source={source}
        choice={isPreviewed ? { ...source.choice, ...userChoice } : (userChoice ?? source.choice)}
        isLoading={isLoading}
        onSelect={(choice) => reload(buildChanges(choice))}
        onEdit={(choice) => updateOptions(buildChanges(choice))}
      />
    );
  }

  return (
    <>
      <AppText tone="secondary">{t('accounts.intro')}</AppText>
      <PagedItems items={preview.accounts} renderItem={renderSource} />
    </>
  );
}

import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, OnlineButton, SwitchField } from '../../../components';
import { showErrorToast, showToast } from '../../../hooks';
import { callOperation, useIsOnline, useOperation, useWorkspace } from '../../../services';

/** True until the server says otherwise, so the card does not wait for the network. */
function useIsFeedConfigured(isOnline) {
  const [isConfigured, setIsConfigured] = useState(true);
  useEffect(() => {
    if (!isOnline) return;
    callOperation('getRateFeedStatus', {}).then(
      (status) => setIsConfigured(status.isConfigured),
      () => setIsConfigured(true),
    );
  }, [isOnline]);
  return isConfigured;
}

export function RateFeedCard() {
  const { t } = useTranslation('rates');
  const isOnline = useIsOnline();
  const isConfigured = useIsFeedConfigured(isOnline);
  const { isRateFeedEnabled, rateFeedSourceName } = useWorkspace();
  const isEnabled = isRateFeedEnabled && isConfigured;
  const sourceLine = rateFeedSourceName
    ? `\n${t('feed.source', { name: rateFeedSourceName })}`
    : '';
  const refreshing = useOperation('refreshExchangeRates');
  const disabling = useOperation('disableRateFeed');

  async function refreshRates() {
    const currencies = (await refreshing.run({})).unavailableCurrencies.join(', ');
    if (currencies)
      showToast({ message: t('feed.unavailableCurrencies', { currencies }), tone: 'warning' });
    else showToast({ message: t('feed.upToDate') });
  }

  const setIsEnabled = (shouldEnable) =>
    (shouldEnable ? refreshRates() : disabling.run({})).catch(showErrorToast);

  return (
    <Card variant="list">
      <SwitchField
        isInset
        label={t('feed.label')}
        hint={isConfigured ? t('feed.hint') + sourceLine : t('errors.feedNotConfigured')}
        value={refreshing.isPending || (isEnabled && !disabling.isPending)}
        disabled={!isOnline || !isConfigured || refreshing.isPending || disabling.isPending}
        onChange={setIsEnabled}
      />
      {isEnabled && (
        <OnlineButton
          variant="text"
          size="small"
          icon={RefreshCw}
          label={t('feed.refresh')}
          isLoading={refreshing.isPending}
          onPress={() => refreshRates().catch(showErrorToast)}
        />
      )}
    </Card>
  );
}

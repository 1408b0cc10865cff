import Constants from 'expo-constants';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import { AppText, Card, ListRow, Screen, Section, SwitchField } from '../../../components';
import { LANGUAGE_NAMES } from '../../../constants/languages';
import { updateSettings, useSettings } from '../../../hooks';
import { AppLockSettingsRow } from '../../appLock';
import { ReminderSettingsRow } from '../../schedules';
import { confirmSignOut } from '../../sync';
import { BaseCurrencyRow } from '../components/BaseCurrencyRow';
import { ChoiceSettingRow } from '../components/ChoiceSettingRow';
import { HouseholdNameRow } from '../components/HouseholdNameRow';
import { ProfileCard } from '../components/ProfileCard';
import { SyncRow } from '../components/SyncRow';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const hideAmounts = useSettings((settings) => settings.hideAmounts);
  const languageOptions = [
    { value: null, label: t('device.automatic') },
    ...Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label })),
  ];
  const themeOptions = [
    { value: 'system', label: t('device.automatic') },
    { value: 'light', label: t('device.lightTheme') },
    { value: 'dark', label: t('device.darkTheme') },
  ];

  return (
    <Screen title={t('title')}>
      <ProfileCard />
      <Section title={t('household.title')}>
        <Card variant="list">
          <HouseholdNameRow />
          <BaseCurrencyRow />
          <LinkRow icon={ArrowLeftRight} title={t('household.rates')} href="/rates" />
        </Card>
      </Section>
      <Section title={t('device.title')}>
        <Card variant="list">
          <ChoiceSettingRow
            icon={Languages}
            title={t('device.language')}
            settingName="language"
            options={languageOptions}
          />
          <ChoiceSettingRow
            icon={SunMoon}
            title={t('device.theme')}
            settingName="theme"
            options={themeOptions}
          />
          <SwitchField
            isInset
            icon={EyeOff}
            label={t('common:actions.hideAmounts')}
            value={hideAmounts}
            onChange={(isOn) => updateSettings({ hideAmounts: isOn })}
          />
          <ReminderSettingsRow />
          <AppLockSettingsRow />
        </Card>
      </Section>
      <Section title={t('data.title')}>
        <Card variant="list">
          <LinkRow
            icon={FileInput}
            title={t('data.import')}
            subtitle={t('data.importHint')}
            href="/import"
          />
          <LinkRow
            icon={FileOutput}
            title={t('data.export')}
            subtitle={t('data.exportHint')}
            href="/export"
          />
          <SyncRow />
        </Card>
      </Section>
      <Card variant="list">
        <ListRow
          icon={LogOut}
          tone="secondary"
          title={t('signOut')}
          showChevron={false}
          onPress={() => confirmSignOut()}
        />
        <LinkRow icon={UserX} tone="expense" title={t('deleteAccount')} href="/delete-account" />
      </Card>
      <AppText variant="caption" tone="muted" align="center">
        {t('common:appName')} {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}

function LinkRow({ href, ...listRowProps }) {
  return <ListRow onPress={() => router.navigate(href)} {...listRowProps} />;
}

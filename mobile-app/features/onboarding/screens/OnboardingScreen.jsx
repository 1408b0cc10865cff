import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  Card,
  Logo,
  Row,
  Screen,
  SegmentedControl,
  Stack,
} from '../../../components';
import { spacing } from '../../../constants/theme';
import { useSession } from '../../../services';
import { FormerHouseholdCard, JoinHouseholdForm } from '../../members';
import { confirmSignOut } from '../../sync';
import { CreateHouseholdForm } from '../components/CreateHouseholdForm';

const MODES = ['create', 'join'];

export function OnboardingScreen() {
  const { t } = useTranslation('onboarding');
  const { email } = useSession();
  const [mode, setMode] = useState(MODES[0]);

  return (
    <Screen>
      <Stack gap="sm" align="center" style={styles.header}>
        <Logo size={56} />
        <AppText role="heading" variant="heading" align="center">
          {t('title')}
        </AppText>
        <AppText variant="bodySmall" tone="secondary" align="center">
          {t(`${mode}.message`)}
        </AppText>
      </Stack>
      <FormerHouseholdCard />
      <SegmentedControl
        label={t('modeLabel')}
        options={MODES.map((value) => ({ value, label: t(`${value}.mode`) }))}
        value={mode}
        onChange={setMode}
      />
      {/* Both forms stay mounted, so that switching keeps what was typed. */}
      <Card style={mode !== 'create' && styles.hidden}>
        <CreateHouseholdForm />
      </Card>
      <Card style={mode !== 'join' && styles.hidden}>
        <JoinHouseholdForm />
      </Card>
      <Stack gap={0} style={styles.account}>
        {Boolean(email) && (
          <AppText variant="caption" tone="muted" align="center">
            {t('signedInAs', { email })}
          </AppText>
        )}
        <Row gap={0} justify="center" wrap>
          <Button
            variant="text"
            size="small"
            label={t('signOut')}
            onPress={() => confirmSignOut()}
          />
          <Button
            variant="text"
            size="small"
            label={t('deleteAccount')}
            onPress={() => router.push('/delete-account')}
          />
        </Row>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xl, paddingHorizontal: spacing.md },
  hidden: { display: 'none' },
  account: { marginTop: 'auto' },
});

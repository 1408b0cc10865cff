import { AppText, Avatar, Card, Chip, Row } from '@kinpurse/mobile-app/components';
import { showErrorToast } from '@kinpurse/mobile-app/hooks';

import { DEMO_USERS } from '../devSettings.mjs';
import { signInAs } from './emulatedFirebase';

export function TestLogins() {
  return (
    <Card>
      <AppText variant="label" tone="secondary">
        Test logins for the demo household
      </AppText>
      <Row wrap>
        {DEMO_USERS.map(({ userId, displayName }) => (
          <Chip
            key={userId}
            label={displayName}
            leading={<Avatar name={displayName} size={24} />}
            onPress={() => signInAs(userId).catch(showErrorToast)}
          />
        ))}
      </Row>
    </Card>
  );
}

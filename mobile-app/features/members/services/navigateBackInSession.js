import { router } from 'expo-router';

import { navigateBack } from '../../../hooks';
import { getWorkspace } from '../../../services';

/** `navigateBack` for a screen that also opens with no workspace, when Home does not exist. */
export function navigateBackInSession() {
  if (getWorkspace()) navigateBack();
  else router.dismissTo('/onboarding');
}

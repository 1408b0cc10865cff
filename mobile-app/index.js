import { createSocialProviders } from './features/auth';
import { createHostedBilling } from './features/premium';
import { readBuildSettings } from './readBuildSettings';
import { registerApp } from './registerApp';

const { firebase, socialSignIn } = readBuildSettings();

registerApp({
  firebase,
  socialProviders: createSocialProviders(socialSignIn),
  billing: createHostedBilling(),
});

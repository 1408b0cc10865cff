export { createSocialProviders } from './services/createSocialProviders';
export { SignInScreen } from './screens/SignInScreen';

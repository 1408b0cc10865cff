export { createSocialProviders } from './services/createSocialProviders';

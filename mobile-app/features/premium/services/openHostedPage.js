import { openAuthSessionAsync } from 'expo-web-browser';

/** Shows `url` in the in-app browser, and resolves to the `outcome` parameter of its redirect. */
export async function openHostedPage(url, returnUrl) {
  const result = await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
  return (result.url && new URL(result.url).searchParams.get('outcome')) || 'canceled';
}

import { LOOPBACK_HOST } from '../../dev/devSettings.mjs';
import { findProgram } from '../../dev/scripts/prerequisites.mjs';
import { getLocalUrl, getPorts } from '../../dev/seed/emulatorClient.mjs';

const IGNORED_ERROR_PATTERNS = [
  // Chromium and Firestore log these when the network or the server refuses a request.
  /^Failed to load resource|Could not reach Cloud Firestore/,
  // React's development build warns about an attribute that react-native-svg sets on the web.
  /^Invalid DOM property .* transform-origin/,
];

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'UTC',
};

export function getLaunchOptions(extraArguments = []) {
  return {
    executablePath: findProgram('chromium'),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--no-proxy-server',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
      '--use-fake-device-for-media-stream',
      ...extraArguments,
    ],
  };
}

/** Signs `user` in through the dev entry, and waits until the session has loaded. */
export async function signInUser(page, user) {
  await page.waitForFunction(() => globalThis.kinpurseDev?.getSession().status === 'signedOut');
  await page.evaluate((userId) => globalThis.kinpurseDev.signInAs(userId), user.userId);
  await page.waitForFunction(() =>
    ['ready', 'noWorkspace'].includes(globalThis.kinpurseDev.getSession().status),
  );
}

/** Points the dev entry in `context` at this run's emulators. */
export function injectPorts(context) {
  return context.addInitScript((ports) => {
    globalThis.kinpursePorts = ports;
  }, getPorts());
}

/**
 * Opens the app in a new browser context, which has its own storage like a separate phone.
 * `prepare(context)` runs before the first page load; other options go to `browser.newContext`.
 */
export async function createDevice(browser, { user, path = '/', prepare, ...options } = {}) {
  const baseURL = getLocalUrl('app');
  const context = await browser.newContext({ ...PHONE_OPTIONS, baseURL, ...options });
  const consoleErrors = [];
  context.on('weberror', (webError) => consoleErrors.push(webError.error().stack));
  context.on('console', (message) => {
    const isIgnored = IGNORED_ERROR_PATTERNS.some((pattern) => pattern.test(message.text()));
    if (message.type() === 'error' && !isIgnored) {
      consoleErrors.push(message.text());
    }
  });
  await injectPorts(context);
  // Against `npm run dev`, a file change must not reload the page in the middle of a test.
  await context.routeWebSocket(/\/(hot|message|broadcast)$/, () => {});
  await prepare?.(context);

  const page = await context.newPage();
  const device = {
    context,
    page,
    consoleErrors,
    /** Pushes `route` without reloading the app. */
    navigate: (route) => page.evaluate((href) => globalThis.kinpurseDev.navigate(href), route),
    /** A phone has the app's files installed, so they stay available while it is offline. */
    async setOffline(isOffline) {
      if (isOffline) {
        await context.route(`${baseURL}/**`, async (route) =>
          route.fulfill({ response: await route.fetch() }),
        );
      }
      await context.setOffline(isOffline);
    },
    /** Closes the app and opens it again at `route`, with its storage kept. */
    async restart(route = '/') {
      await page.goto('about:blank');
      await page.goto(route);
    },
    async close() {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    },
  };

  await page.goto(user ? '/' : path);
  if (user) {
    await signInUser(page, user);
    await page.waitForURL((url) => url.pathname !== '/sign-in');
    if (path !== '/') await device.navigate(path);
  }
  return device;
}

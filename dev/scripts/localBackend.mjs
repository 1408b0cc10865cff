import { MailDev } from 'maildev';

import { LOOPBACK_HOST, PROJECT_ID } from '../devSettings.mjs';
import { startRateFeed } from '../standIns/rateFeed.mjs';
import { startEmulators } from './emulators.mjs';
import { allocatePorts } from './ports.mjs';
import { registerCleanup } from './runScript.mjs';

/**
 * Starts the mail inbox, the sample rate feed and the emulators, then sets the environment
 * variables through which this process and its subprocesses reach them.
 */
export async function startLocalBackend({ host = LOOPBACK_HOST, ports, ...emulatorOptions }) {
  // Without it, firebase-admin probes the cloud metadata address for credentials.
  process.env.METADATA_SERVER_DETECTION = 'none';
  const { smtpPort, rateFeedPort } = await allocatePorts(['smtpPort', 'rateFeedPort']);

  const inbox = new MailDev({
    ip: LOOPBACK_HOST,
    smtp: smtpPort,
    webIp: LOOPBACK_HOST,
    web: ports.inbox,
    silent: true,
  });
  await inbox.start();
  registerCleanup(() => inbox.stop());
  await startRateFeed({ port: rateFeedPort });

  process.env.KINPURSE_PORTS = JSON.stringify(ports);
  await startEmulators({
    ...emulatorOptions,
    host,
    ports,
    env: {
      SMTP_URL: `smtp://${LOOPBACK_HOST}:${smtpPort}?ignoreTLS=true`,
      RATE_FEED_URL: `http://${LOOPBACK_HOST}:${rateFeedPort}/`,
    },
  });
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
  });
}

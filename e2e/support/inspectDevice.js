import { expect } from '@playwright/test';

import { getLocalUrl } from '../../dev/seed/emulatorClient.mjs';

const RETRY_OPTIONS = { timeout: 30_000 };

// Runs in the page. Playwright gives a body only once it ends, and Firestore's stream stays open.
function reportResponseText() {
  const { fetch, XMLHttpRequest, reportTraffic } = globalThis;
  globalThis.fetch = async (...parameters) => {
    const response = await fetch(...parameters);
    response
      .clone()
      .body?.pipeThrough(new TextDecoderStream())
      .pipeTo(new WritableStream({ write: (text) => reportTraffic(response.url, text) }))
      .catch(() => {});
    return response;
  };
  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function sendAndReport(body) {
    this.addEventListener('progress', () => reportTraffic(this.responseURL, String(this.response)));
    return send.call(this, body);
  };
}

/** Records what a device receives from the backend. Pass `prepare` to `openDevice`. */
export function createTrafficRecorder() {
  const textsByUrl = {};
  return {
    getText: () => Object.values(textsByUrl).join('\n'),
    async prepare(context) {
      await context.exposeFunction('reportTraffic', (url, text) => {
        if (!url.startsWith(getLocalUrl('app'))) textsByUrl[url] = (textsByUrl[url] ?? '') + text;
      });
      await context.addInitScript(reportResponseText);
    },
  };
}

/** Returns those of `texts` that are in the bytes of the replica's files or in local storage. */
function findStoredTexts({ page }, texts) {
  return page.evaluate(async (searchedTexts) => {
    async function readEntry(entry) {
      if (entry.kind === 'file') return (await entry.getFile()).text();
      return (await Array.fromAsync(entry.values(), readEntry)).join('\n');
    }
    const { navigator, localStorage } = globalThis;
    const storedText =
      (await readEntry(await navigator.storage.getDirectory())) + JSON.stringify(localStorage);
    return searchedTexts.filter((text) => storedText.includes(text));
  }, texts);
}

/** Waits until exactly `expectedTexts` of `texts` are stored. A read fails during a write. */
export function expectStoredTexts(device, texts, expectedTexts) {
  return expect(async () => {
    expect(await findStoredTexts(device, texts)).toEqual(expectedTexts);
  }).toPass(RETRY_OPTIONS);
}

/** Waits until the device holds all the history that its user may read. */
export function waitForHistory({ page }) {
  return expect(() => page.evaluate(() => globalThis.kinpurseDev.queryTransactions({}))).toPass(
    RETRY_OPTIONS,
  );
}

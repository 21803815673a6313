import { renderCodeDataUrl } from '../../dev/renderCode.mjs';
import { installFakeCamera } from './fakeCamera.mjs';

/** Drives the web build as a user would. */
export class AppDriver {
  constructor(page, { appUrl, backendUrl }) {
    this.page = page;
    this.appUrl = appUrl;
    this.backendUrl = backendUrl;
  }

  async installStandIns() {
    await this.page.addInitScript(installFakeCamera);
    await this.page.addInitScript((url) => (globalThis.waryBackendUrl = url), this.backendUrl);
  }

  async openRoute(route = '/') {
    await this.page.goto(`${this.appUrl}${route}`);
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Screens beneath a modal stay in the DOM, so only visible text is matched. */
  getVisibleText(text, options) {
    return this.page.getByText(text, options).filter({ visible: true });
  }

  /** The word Safe, Suspicious or Dangerous on the Verdict screen. */
  getVerdictBadge() {
    return this.page.getByTestId('verdict-badge');
  }

  /** The row of one check. Its aria-label is "<title>: Passed|Warning|Failed. <reason>". */
  getCheckRow(code) {
    return this.page.getByTestId(`check-${code}`);
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Also waits for the scan's write, which starts with the verdict: a test can reload faster than a user. */
  async closeScreen() {
    await this.getButton('Close').click();
    await this.page.evaluate(async () => {
      while (await globalThis.waryDatabase?.isInTransactionAsync());
    });
  }

  /** From the Scan tab, submits `payload` through Paste. */
  async pasteCode(payload) {
    await this.getButton('Paste').click();
    await this.page.getByRole('textbox', { name: 'Link or code' }).fill(payload);
    await this.getButton('Check').click();
  }

  /** Holds `{ payload, symbology, centerX, centerY }` codes in front of the camera until the next call. */
  async showCodes(codes) {
    const images = await Promise.all(
      codes.map(async ({ payload, symbology, ...position }) => ({
        dataUrl: await renderCodeDataUrl(payload, symbology),
        ...position,
      })),
    );
    await this.page.evaluate((sprites) => window.fakeCamera.showImages(sprites), images);
  }

  /** From the Scan tab, holds one code in front of the camera until another screen opens. */
  async scanCode(payload, symbology = 'qr') {
    await this.showCodes([{ payload, symbology }]);
    await this.page.waitForURL((url) => url.pathname !== '/');
    await this.showCodes([]);
  }

  /** Presses the button named `buttonName` and picks `files` in the photo picker. */
  async pickPhotos(buttonName, files) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.page.getByRole('button', { name: buttonName }).click();
    await (await fileChooser).setFiles(files);
  }
}

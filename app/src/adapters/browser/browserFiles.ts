import type { Files, PickedFile } from '../../ports';

/** A browser reads the URL of a download some time after the click. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

const PRINT_HOST_ID = 'printed-page';
const PRINT_RULES = `
  #${PRINT_HOST_ID} { display: none; }
  @media print {
    html, body { height: auto !important; overflow: visible !important; background: none !important; color-scheme: light; }
    body > * { display: none !important; }
    body > #${PRINT_HOST_ID} { display: block !important; }
  }`;

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    function finishPick() {
      const file = input.files?.[0];
      input.remove();
      if (!file) return resolve(null);
      resolve({ name: file.name, sizeBytes: file.size, readBytes: () => file.arrayBuffer() });
    }
    input.addEventListener('change', finishPick);
    input.addEventListener('cancel', finishPick);
    // Safari sends no events to an input that is not in the document.
    document.body.append(input);
    input.click();
  });
}

export const browserFiles: Files = {
  usesShareSheet: false,
  pickFile,

  async saveFile({ name, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  },

  /** A shadow root isolates the page's styles as a frame would, and can use the app's fonts. */
  async printPage({ html }) {
    const page = new DOMParser().parseFromString(html, 'text/html');
    const rules = document.createElement('style');
    rules.textContent = PRINT_RULES;
    const host = document.createElement('div');
    host.id = PRINT_HOST_ID;
    // @page rules have no effect inside a shadow root.
    host.append(rules, ...page.querySelectorAll('style[media=print]'));
    const styles = page.querySelectorAll('style');
    host.attachShadow({ mode: 'open' }).append(...styles, ...page.body.childNodes);

    document.getElementById(PRINT_HOST_ID)?.remove();
    document.body.append(host);
    // On phones `afterprint` fires while the preview is still open, so wait for the next input.
    for (const type of ['pointerdown', 'keydown']) {
      window.addEventListener(type, () => host.remove(), { once: true, capture: true });
    }
    window.print();
  },
};

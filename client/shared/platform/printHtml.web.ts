const FRAME_ID = 'print-frame';

/** In a browser, expo-print ignores `html` and prints the app itself. */
export async function printHtml(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    hidden: true,
    srcdoc: html,
  });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  const loaded = new Promise((resolve) => frame.addEventListener('load', resolve));
  document.body.append(frame);
  await loaded;
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow?.print();
}

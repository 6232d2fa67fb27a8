const FRAME_ID = 'printed-page';

/** Prints from a frame out of sight, since expo-print on the web prints the app's own page. */
export async function printPage(html: string) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html, inert: true });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

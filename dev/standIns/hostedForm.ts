import type { HostedFormAdapter } from '../../src/services/device/Device';

function createBrowserSheet(url: string, onClose: () => void): HTMLElement {
  const closeButton = document.createElement('button');
  closeButton.textContent = 'Close payment form';
  closeButton.style.cssText = `padding: 48px 20px 12px; background: #f1f5f9; color: #1d4ed8;
    font: 14px Inter_700Bold, system-ui; text-align: left;`;
  closeButton.onclick = onClose;

  const frame = document.createElement('iframe');
  frame.title = 'Payment form';
  frame.src = url;
  frame.style.cssText = 'flex: 1; border: 0;';

  const sheet = document.createElement('div');
  sheet.style.cssText = `position: fixed; inset: 0; z-index: 9999; display: flex;
    flex-direction: column; background: #fff;`;
  sheet.append(closeButton, frame);
  return sheet;
}

/** Imitates the phone's in-app browser with a frame. payment-return.html reports the result. */
export const hostedForm: HostedFormAdapter = {
  getReturnUrl: () => `${location.origin}/payment-return.html`,
  open: (url) =>
    new Promise((resolve) => {
      const finish = (result: Parameters<typeof resolve>[0]) => {
        window.removeEventListener('message', handleMessage);
        sheet.remove();
        resolve(result);
      };
      const handleMessage = ({ data }: MessageEvent) => {
        if (data?.hostedFormResult) finish(data.hostedFormResult);
      };
      const sheet = createBrowserSheet(url, () => finish('dismissed'));
      window.addEventListener('message', handleMessage);
      document.body.append(sheet);
    }),
};

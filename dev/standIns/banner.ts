const VISIBLE_DURATION_MS = 12_000;

function createLine(text: string, style: string): HTMLElement {
  const line = document.createElement('div');
  line.textContent = text;
  line.style.cssText = `overflow: hidden; white-space: nowrap; text-overflow: ellipsis; ${style}`;
  return line;
}

/** Imitates a phone's notification banner. A new one replaces the last. */
export function showBanner(source: string, title: string, body: string, onPress?: () => void) {
  document.getElementById('system-banner')?.remove();
  const banner = document.createElement('button');
  banner.id = 'system-banner';
  banner.style.cssText = `position: fixed; z-index: 10000; top: 3px; left: 16px; right: 16px;
    padding: 5px 14px; border-radius: 16px; background: #0f172a; color: #fff; text-align: left;
    font: 13px/18px Inter_500Medium, system-ui; box-shadow: 0 8px 24px rgba(15, 23, 42, 0.3);`;
  banner.append(
    createLine(title, 'font-family: Inter_700Bold, system-ui'),
    createLine(`${source} · ${body}`, 'color: #cbd5e1'),
  );
  banner.onclick = () => {
    banner.remove();
    onPress?.();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), VISIBLE_DURATION_MS);
}

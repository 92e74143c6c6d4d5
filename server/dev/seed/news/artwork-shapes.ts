// SVG fragments that the news pictures share. Coordinates are in the picture's pixels.

const WIDTH = 1200;
const HEIGHT = 675;

export const SKIN_COLORS = ['#F4C29B', '#A9673F', '#E0A277', '#7A4526'] as const;

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** `shapes` over a vertical gradient. */
export function drawPicture(topColor: string, bottomColor: string, shapes: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" stroke-linecap="round" stroke-linejoin="round">
    <linearGradient id="background" x2="0.2" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#background)"/>${shapes.join('')}</svg>`;
}

export function drawLine(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" opacity="${opacity}"/>`;
}

export function drawCircle(
  x: number,
  y: number,
  radius: number,
  color: string,
  opacity = 1,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}" opacity="${opacity}"/>`;
}

/** Water from a wavy surface at `y` down to the bottom edge. */
export function drawWater(y: number, offset: number, color: string, opacity = 1): string {
  const surface = `M${-offset} ${y} q75 -34 150 0 ${'t150 0 '.repeat(10)}`;
  return `<path d="${surface} V${HEIGHT} H${-offset}z" fill="${color}" opacity="${opacity}"/>`;
}

/** Light on a pool, seen from above. */
export function drawRipples(): string {
  return repeatShape(70, (index) => {
    const start = `M${((index * 347) % 1300) - 80} ${(index * 131) % HEIGHT}`;
    return drawLine(`${start} q22 -14 44 0 t44 0`, '#FFF', 5, 0.1 + (index % 3) * 0.06);
  });
}

export function drawSplash(x: number, y: number): string {
  return repeatShape(16, (index) => {
    const distance = 14 + index * 3;
    const [dx, dy] = [
      Math.cos(index * 2.4) * distance * 1.3,
      Math.sin(index * 2.4) * distance * 0.7,
    ];
    return drawCircle(x + dx, y + dy, 14 - index * 0.7, '#FFF', 0.85);
  });
}

export function drawSun(x: number, y: number, radius: number, color: string): string {
  return repeatShape(4, (index) => drawCircle(x, y, radius + index * 55, color, index ? 0.12 : 1));
}

export function drawCloud(x: number, y: number, opacity: number): string {
  return `<path d="M${x} ${y} a32 32 0 0 1 8 -63 a52 52 0 0 1 98 -12 a38 38 0 1 1 22 75z" fill="#FFF" opacity="${opacity}"/>`;
}

export function drawFlags(y: number): string {
  const colors = ['#FBBF24', '#F43F5E', '#FFF', '#34D399'];
  const getSag = (x: number) => y + 50 * Math.sin((Math.PI * x) / WIDTH);
  return repeatShape(20, (index) => {
    const x = index * 60;
    return `<path d="M${x} ${getSag(x)} L${x + 60} ${getSag(x + 60)} L${x + 30} ${getSag(x + 30) + 58}z" fill="${colors[index % 4]}"/>`;
  });
}

export function drawBall(x: number, y: number, scale: number): string {
  const seams =
    'M-49 -8 Q0 -34 49 -8 M-46 18 Q0 -4 46 18 M-16 -47 Q-8 -34 -9 -21 M14 -48 Q20 -34 17 -20 M-18 9 Q-20 30 -12 48 M16 9 Q20 30 14 48';
  return `<g transform="translate(${x} ${y}) rotate(-25) scale(${scale})">
    ${drawCircle(0, 0, 50, '#FBBF24')}${drawLine(seams, '#92400E', 3)}</g>`;
}

/** A freestyle swimmer seen from above, heading right. */
export function drawSwimmer(x: number, y: number, capColor: string, skinColor: string): string {
  return `<g transform="translate(${x} ${y})">
    ${drawLine('M70 -6 Q-60 -58 -260 -46 M70 6 Q-60 58 -260 46', '#FFF', 5, 0.4)}
    ${drawLine('M-90 -10 L-205 -17 M-90 10 L-195 20', skinColor, 21, 0.85)}
    ${drawLine('M-8 -20 L62 -32 L122 -20 M-8 20 L-30 48 L-78 44', skinColor, 16)}
    ${drawLine('M-14 0 H-60', skinColor, 52)}${drawLine('M-48 0 H-88', '#0F172A', 48)}
    <ellipse cx="30" rx="25" ry="21" fill="${capColor}"/>${drawLine('M16 0 H48', '#FFF', 4, 0.7)}
    ${drawSplash(-222, 0)}</g>`;
}

/** A water polo player's head and shoulders, facing right. */
export function drawPlayer(x: number, y: number, capColor: string, skinColor: string): string {
  return `<g transform="translate(${x} ${y})">
    <path d="M-92 190 V120 Q-88 70 -24 64 V30 H24 V64 Q88 70 92 120 V190z" fill="${skinColor}"/>
    ${drawLine('M-44 80 Q0 130 44 80 V190 H-44z', '#0F172A', 20)}<rect x="-44" y="104" width="88" height="90" fill="#0F172A"/>
    ${drawCircle(0, 0, 52, skinColor)}
    <path d="M52 -16 A54 54 0 1 0 -26 48 L4 52 L10 -8z" fill="${capColor}"/>
    ${drawCircle(-12, 10, 20, '#0F172A', 0.25)}${drawCircle(-12, 10, 13, capColor)}
    ${drawCircle(34, 4, 4.5, '#0F172A')}${drawLine('M26 28 q8 5 14 -1', '#0F172A', 3.5)}</g>`;
}

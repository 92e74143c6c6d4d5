import {
  drawBall,
  drawCircle,
  drawCloud,
  drawFlags,
  drawLine,
  drawPicture,
  drawPlayer,
  drawRipples,
  drawSplash,
  drawSun,
  drawSwimmer,
  drawWater,
  repeatShape,
  SKIN_COLORS,
} from './artwork-shapes.ts';

function drawLaneRope(y: number): string {
  return repeatShape(50, (index) => {
    const color = index < 6 || index > 43 ? '#F43F5E' : index % 8 < 4 ? '#FFF' : '#FBBF24';
    return `<rect x="${index * 24}" y="${y - 9}" width="20" height="18" rx="7" fill="${color}"/>`;
  });
}

function drawRace(): string {
  return drawPicture('#22D3EE', '#0369A1', [
    repeatShape(5, (index) =>
      drawLine(`M0 ${index * 160 + 18} H1090 m0 -36 v72`, '#0C4A6E', 20, 0.25),
    ),
    drawRipples(),
    repeatShape(4, (index) => drawLaneRope(index * 160 + 98)),
    drawSwimmer(560, 178, '#F43F5E', SKIN_COLORS[0]),
    drawSwimmer(830, 338, '#FBBF24', SKIN_COLORS[1]),
    drawSwimmer(420, 498, '#34D399', SKIN_COLORS[2]),
  ]);
}

function drawWaterPolo(): string {
  return drawPicture('#1E3A8A', '#60A5FA', [
    drawSun(330, 400, 150, '#93C5FD'),
    repeatShape(11, (index) => drawLine(`M${790 + index * 34} 215 V500`, '#FFF', 2.5, 0.4)),
    repeatShape(9, (index) => drawLine(`M770 ${240 + index * 34} H1140`, '#FFF', 2.5, 0.4)),
    drawLine('M770 520 V210 H1140 V520', '#FFF', 18),
    drawLine('M1020 455 L1070 390 L1084 310 M900 455 L846 392 L836 312', SKIN_COLORS[2], 30),
    `<g transform="translate(960 370) scale(-0.8 0.8)">${drawPlayer(0, 0, '#EF4444', SKIN_COLORS[2])}</g>`,
    drawWater(490, 40, '#1D4ED8'),
    drawLine('M352 440 L256 372 L250 250', SKIN_COLORS[1], 42),
    drawLine('M490 450 L580 500 L660 520', SKIN_COLORS[1], 40),
    drawBall(256, 196, 1.15),
    drawPlayer(420, 335, '#FFF', SKIN_COLORS[1]),
    drawWater(520, 130, '#38BDF8', 0.92),
    drawSplash(660, 520),
    drawSplash(310, 525),
    drawWater(600, 60, '#0284C7'),
  ]);
}

function drawDiver(): string {
  const skinColor = SKIN_COLORS[3];
  return `${drawLine('M630 205 Q560 200 478 236 L452 262', skinColor, 27)}
    ${drawLine('M694 262 L752 342 L780 402', skinColor, 17)}
    ${drawLine('M628 206 Q668 216 694 262', '#1E1B4B', 44)}
    ${drawCircle(706, 308, 23, skinColor)}${drawCircle(709, 316, 21, '#F43F5E')}`;
}

function drawDiving(): string {
  return drawPicture('#5B21B6', '#F472B6', [
    drawSun(690, 320, 190, '#FDE68A'),
    drawCloud(960, 210, 0.25),
    drawCloud(330, 130, 0.15),
    `<path d="M70 600 V200 H380 V222 L160 262 V380 H300 V400 L160 432 V600z" fill="#2E1065"/>`,
    drawLine('M76 200 V140 H250 V200 M134 140 V200 M192 140 V200', '#2E1065', 8),
    drawDiver(),
    drawWater(530, 20, '#7C3AED'),
    drawWater(570, 110, '#5B21B6'),
    drawWater(620, 50, '#2E1065'),
  ]);
}

function drawMedal(x: number, y: number, scale: number, color: string, rimColor: string): string {
  const waves = repeatShape(3, (index) =>
    drawLine(`M-44 ${index * 28 - 28} q11 -14 22 0 t22 0 t22 0 t22 0`, rimColor, 8),
  );
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <path d="M-32 -80 L-150 -480 H-80 L32 -80z" fill="#1D4ED8"/><path d="M32 -80 L150 -480 H80 L-32 -80z" fill="#60A5FA"/>
    ${drawCircle(6, 10, 104, '#000', 0.2)}${drawCircle(0, 0, 104, rimColor)}${drawCircle(0, 0, 88, color)}${waves}</g>`;
}

function drawMedals(): string {
  const confettiColors = ['#FBBF24', '#FFF', '#F472B6', '#67E8F9'];
  return drawPicture('#064E3B', '#10B981', [
    drawSun(600, 370, 170, '#34D399'),
    repeatShape(60, (index) => {
      const stroke = `M${(index * 277) % 1200} ${(index * 163) % 660} l${(index % 5) * 5 - 10} 12`;
      return drawLine(stroke, confettiColors[index % 4] ?? '#FFF', 8, 0.8);
    }),
    drawMedal(310, 340, 0.9, '#E2E8F0', '#94A3B8'),
    drawMedal(890, 340, 0.9, '#F0A36B', '#B45309'),
    drawMedal(600, 370, 1.25, '#FCD34D', '#D97706'),
  ]);
}

function drawSwimRing(x: number, y: number, radius: number, color: string): string {
  const ring = `r="${radius}" fill="none" stroke-width="${radius * 0.7}" stroke-linecap="butt"`;
  return `<g transform="translate(${x} ${y})">
    <circle cx="18" cy="24" ${ring} stroke="#0E7490" opacity="0.3"/><circle ${ring} stroke="#FFF"/>
    <circle ${ring} stroke="${color}" stroke-dasharray="${(radius * Math.PI) / 4}" transform="rotate(20)"/></g>`;
}

function drawKickboard(x: number, y: number, angle: number, color: string): string {
  const outline = 'M-70 100 V-30 A70 76 0 0 1 70 -30 V100 Q0 76 -70 100z';
  return `<g transform="translate(${x} ${y}) rotate(${angle})">
    <path d="${outline}" transform="translate(18 16)" fill="#0E7490" opacity="0.3"/>
    <path d="${outline}" fill="${color}" stroke="${color}" stroke-width="16"/>${drawLine('M-26 -52 H26', '#0E7490', 18, 0.5)}</g>`;
}

function drawPoolToys(): string {
  return drawPicture('#67E8F9', '#0891B2', [
    drawRipples(),
    drawLine('M96 560 Q200 330 100 170', '#0E7490', 40, 0.3),
    drawLine('M80 540 Q184 310 84 150', '#A78BFA', 40),
    drawSwimRing(430, 330, 120, '#F43F5E'),
    drawKickboard(770, 290, 24, '#FBBF24'),
    drawSwimRing(1030, 450, 76, '#2563EB'),
    drawCircle(1010, 170, 26, '#F472B6'),
    drawCircle(700, 520, 20, '#A3E635'),
  ]);
}

function drawUmbrella(x: number, y: number, angle: number, color: string): string {
  return `<g transform="translate(${x} ${y}) rotate(${angle})">${drawLine('M0 -150 V200', '#78350F', 10)}
    <path d="M-190 0 A190 140 0 0 1 190 0z" fill="${color}"/>
    <path d="M-115 0 A115 140 0 0 1 115 0z" fill="#FFF"/><path d="M-42 0 A42 140 0 0 1 42 0z" fill="${color}"/></g>`;
}

function drawPoolside(): string {
  return drawPicture('#38BDF8', '#FEF3C7', [
    drawSun(930, 270, 86, '#FDE047'),
    drawCloud(640, 290, 0.85),
    drawFlags(20),
    `<path d="M0 440 Q200 350 480 420 T1200 390 V500 H0z" fill="#34D399"/>`,
    `<rect y="460" width="1200" height="80" fill="#FDE68A"/>`,
    drawUmbrella(320, 310, -9, '#DB2777'),
    drawWater(525, 30, '#22D3EE'),
    drawBall(800, 520, 1.1),
    drawWater(565, 120, '#0EA5E9', 0.9),
    drawWater(625, 70, '#0369A1'),
  ]);
}

/** Each function returns an SVG document. */
export const ARTWORK = {
  race: drawRace,
  waterPolo: drawWaterPolo,
  diving: drawDiving,
  medals: drawMedals,
  poolToys: drawPoolToys,
  poolside: drawPoolside,
};

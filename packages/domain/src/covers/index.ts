/** Generated covers, as data, so that the app and the server's images draw the same one. */
export const COVER_WIDTH = 100;
export const COVER_HEIGHT = 150;

const PALETTES = [
  { top: '#0F766E', bottom: '#0B2545', light: '#8CE8D8' },
  { top: '#0369A1', bottom: '#0B1B3A', light: '#FDE68A' },
  { top: '#BE185D', bottom: '#3B0A45', light: '#FBCFE8' },
  { top: '#B91C1C', bottom: '#3B0A2A', light: '#FCD28A' },
  { top: '#4D7C0F', bottom: '#11261A', light: '#E4F7C2' },
  { top: '#6D28D9', bottom: '#1E1145', light: '#F0ABFC' },
  { top: '#C2410C', bottom: '#3D1020', light: '#FDE68A' },
  { top: '#3F4A63', bottom: '#14172A', light: '#FDA4AF' },
  { top: '#1D4ED8', bottom: '#160F3D', light: '#A5F3FC' },
  { top: '#A16207', bottom: '#2E1608', light: '#FEF3C7' },
  { top: '#0E7490', bottom: '#2A1450', light: '#FED7AA' },
] as const;

export interface CoverShape {
  path: string;
  color: string;
  opacity: number;
  /** Outlined at this width instead of filled. */
  stroke?: number;
}

export interface Cover {
  top: string;
  bottom: string;
  shapes: CoverShape[];
}

const circle = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const star = (x: number, y: number, r: number): string =>
  `M${x} ${y - r}Q${x} ${y} ${x + r} ${y}Q${x} ${y} ${x} ${y + r}Q${x} ${y} ${x - r} ${y}Q${x} ${y} ${x} ${y - r}`;
const repeat = (count: number, draw: (n: number) => string): string =>
  Array.from({ length: count }, (_, n) => draw(n)).join('');

const WAVES = repeat(7, (row) =>
  repeat(5, (column) =>
    repeat(
      3,
      (ring) =>
        `M${column * 28 - (row % 2) * 14 - 14 + ring * 4} ${68 + row * 14}a${14 - ring * 4} ${14 - ring * 4} 0 0 1 ${28 - ring * 8} 0`,
    ),
  ),
);

/** `x` moves the focus sideways, so that titles with one motif still differ. */
const MOTIFS: ((light: string, dark: string, x: number) => CoverShape[])[] = [
  (light, dark, x) => [
    { path: circle(x, 46, 24), color: light, opacity: 0.95 },
    { path: 'M0 96l30-32 26 26 20-16 24 22v54H0z', color: dark, opacity: 0.75 },
    { path: 'M0 116l44-28 56 36v26H0z', color: dark, opacity: 0.9 },
  ],
  (light, _, x) => [
    { path: circle(x, 30, 15), color: light, opacity: 0.95 },
    { path: WAVES, color: light, opacity: 0.45, stroke: 0.8 },
  ],
  (light, _, x) => [
    { path: repeat(4, (n) => circle(x, 50, 18 + n * 13)), color: light, opacity: 0.35, stroke: 0.8 },
    { path: star(x, 50, 22) + circle(x - 30, 78, 3), color: light, opacity: 0.95 },
  ],
  (light, _, x) => [
    { path: `M${x + 20} 0h12L${x - 48} 150h-12zM${x + 62} 0h7L${x - 11} 150h-7z`, color: light, opacity: 0.55 },
    { path: repeat(6, (n) => `M${x - 20 + n * 23} 0l-80 150`), color: light, opacity: 0.4, stroke: 1 },
  ],
  (light) => [
    { path: circle(50, 52, 32), color: light, opacity: 0.3 },
    { path: 'M20 34q30 7 60 0l-2 8H22zM27 50h46v5H27zM33 42h6v48h-6zM61 42h6v48h-6z', color: light, opacity: 0.95 },
  ],
  (light, dark, x) => [
    { path: circle(x, 36, 17) + star(x - 28, 20, 4) + star(x + 26, 58, 3), color: light, opacity: 0.95 },
    { path: 'M0 92h12V74h14v24h9V64h17v28h10V80h13v16h9V70h16v80H0z', color: dark, opacity: 0.85 },
  ],
  (light, _, x) => [
    {
      path: repeat(5, (n) =>
        circle(x + Math.round(14 * Math.sin(n * 1.257)), 50 - Math.round(14 * Math.cos(n * 1.257)), 10),
      ),
      color: light,
      opacity: 0.85,
    },
    { path: circle(x - 30, 86, 4) + circle(x + 28, 20, 3) + circle(x + 20, 92, 2), color: light, opacity: 0.5 },
  ],
];

/** The counts of palettes, motifs and positions share no factor, so neighbouring ids differ in all three. */
export function coverFor(id: number): Cover {
  const { top, bottom, light } = PALETTES[id % PALETTES.length] ?? PALETTES[0];
  return { top, bottom, shapes: MOTIFS[id % MOTIFS.length]?.(light, bottom, 38 + (id % 5) * 6) ?? [] };
}

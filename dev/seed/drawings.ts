import sharp from 'sharp';

const [NIGHT, GREEN, SAGE, MINT, GOLD, SAND, CREAM] = [
  '#0A4A35',
  '#1B5E3F',
  '#4E8C6A',
  '#C5DED2',
  '#C58A24',
  '#EDC273',
  '#FBF1DC',
];

const pick = (options: string[], index: number) => options[index % options.length];

const jpeg = (width: number, height: number, shapes: string) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${width * 4}" height="${height * 4}">${shapes}</svg>`,
    ),
  )
    .jpeg({ quality: 92 })
    .toBuffer();

/** A doctor in a white coat. Even numbers have long hair. */
export function portrait(number: number): Promise<Buffer> {
  const skin = pick(['#D9A47A', '#C68B5E', '#E8BC98'], number);
  const hair = pick(['#2B211E', '#1A1A1F', '#4A2F22'], number);
  return jpeg(
    160,
    200,
    `<rect width="160" height="200" fill="${pick([MINT, CREAM, '#D5E1F0'], number)}"/>
    ${number % 2 ? '' : `<rect x="34" y="28" width="92" height="118" rx="44" fill="${hair}"/>`}
    <path d="M8 200q4-52 72-58 68 6 72 58z" fill="#F8FAFC"/>
    <path d="M56 146h48l-14 54H70z" fill="${GREEN}"/>
    <path d="M67 116h26v30l-13 16-13-16z" fill="${skin}"/>
    <ellipse cx="80" cy="86" rx="33" ry="41" fill="${skin}"/>
    <path d="M45 84q-6-50 36-50t34 50q-6-22-22-26-18 16-48 26z" fill="${hair}"/>`,
  );
}

const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const motifs = [
  // Four arches, from dawn to night.
  (turn: number) =>
    times(4, (at) => {
      const x = 24 + at * 90;
      return `<path d="M${x} 250V104a41 41 0 0 1 82 0v146z" fill="${pick([CREAM, SAND, GOLD, GREEN], at + turn)}"/>
        <circle cx="${x + 41}" cy="${[150, 104, 138, 100][at]}" r="16" fill="${pick([GOLD, CREAM, CREAM, MINT], at + turn)}"/>`;
    }) +
    `<path d="M0 168q70-26 150-4t250-10v96H0z" fill="${SAGE}"/><path d="M0 196q110-24 220 0t180-8v62H0z" fill="${GREEN}"/>`,
  // Tiles of eight-pointed stars.
  (turn: number) =>
    times(15, (at) => {
      const square = `<rect x="-33" y="-33" width="66" height="66" fill="${pick([GOLD, SAGE, SAND, GREEN], at + turn)}"`;
      return `<g transform="translate(${(at % 5) * 100} ${25 + Math.floor(at / 5) * 100})">${square}/>${square} transform="rotate(45)"/>
        <circle r="19" fill="${CREAM}"/><circle r="10" fill="${NIGHT}"/></g>`;
    }),
  // A heartbeat before the sun.
  (turn: number) =>
    times(
      4,
      (at) =>
        `<circle cx="200" cy="125" r="${170 - at * 36}" fill="${pick([GREEN, SAGE, GOLD, SAND], at + turn)}"/>`,
    ) +
    `<path d="M0 130h140l14-18 14 18h12l16-62 18 112 12-50h20l12-14 14 14h128" fill="none" stroke="#fff" stroke-width="7" stroke-linejoin="round"/>`,
  // Colleagues side by side.
  (turn: number) =>
    `<rect width="400" height="250" fill="${pick([MINT, CREAM], turn)}"/>` +
    times(5, (at) => {
      const [x, y] = [48 + at * 76, at % 2 ? 92 : 112];
      const fill = pick([NIGHT, GOLD, SAGE, GREEN, SAND], at + turn);
      return `<circle cx="${x}" cy="${y}" r="22" fill="${fill}"/><rect x="${x - 35}" y="${y + 30}" width="70" height="180" rx="35" fill="${fill}"/>`;
    }),
];

export const cover = (number: number) =>
  jpeg(
    400,
    250,
    `<rect width="400" height="250" fill="${NIGHT}"/>${motifs[number % motifs.length]?.(Math.floor(number / motifs.length))}`,
  );

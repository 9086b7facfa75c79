/** SVG paths in a 208 × 90 box, facing left. */
interface FishShape {
  body: string;
  fins: string;
  /** Gill cover, lateral line and markings, drawn as dark strokes. */
  lines: string;
  /** Very short strokes, which round caps turn into dots. */
  spots?: string;
  eye: { cx: number; cy: number };
}

const bass: FishShape = {
  body: 'M1 42C20 25 50 16 84 16c36 0 60 19 88 21v20c-28 1-50 19-88 19-34 0-62-7-81-22l21-4Z',
  fins: 'M66 20l4-13 5 7 4-12 5 10 5-11 4 11 6-9 3 11 6-6 2 14ZM113 22c3-12 17-18 32-14 3 8 3 16 0 24ZM170 37c11-4 20-14 36-18-1 11-3 20-9 28 6 8 8 17 9 28-16-3-25-13-36-18ZM120 68c3 11 13 16 24 14 3-7 3-13 1-20ZM64 72c3 10 11 16 21 17 2-6 2-10 0-15Z',
  lines: 'M47 27c9 11 9 27-1 39M58 40c34-9 70 5 110 7M60 53c10-3 20 0 27 7-10 4-21 1-27-7Z',
  eye: { cx: 26, cy: 38 },
};

const panfish: FishShape = {
  body: 'M32 44C46 27 64 11 96 11c28 0 42 21 60 27v16c-18 6-32 25-60 25-32 0-50-13-63-29l8-3Z',
  fins: 'M80 14l4-11 4 7 5-10 4 8 5-8 4 8c12-9 30-8 41 3 1 9-1 17-5 23ZM154 38c9-4 17-14 32-17 1 10-2 18-6 25 4 7 7 15 6 25-15-3-23-13-32-17ZM104 76c8 14 29 16 41 5 2-8 0-16-3-22ZM72 73c2 8 8 14 17 16 2-4 2-8 1-12Z',
  lines: 'M63 28c10 11 10 25 0 37M74 33c26-12 52 4 78 13M74 53c10-5 22-4 30 2-10 6-22 5-30-2Z',
  spots: 'M92 22h.1M108 24h.1M96 40h.1M112 42h.1M126 48h.1M116 58h.1M100 67h.1M128 31h.1',
  eye: { cx: 51, cy: 38 },
};

const trout: FishShape = {
  body: 'M2 46C16 31 48 22 86 22c38 0 62 13 88 17v15c-26 3-50 17-88 17-36 0-66-6-82-20l15-2Z',
  fins: 'M82 24c3-9 8-16 14-19 8 5 15 12 19 20ZM145 33c3-6 8-8 12-6l-1 9ZM172 39c11-4 19-13 34-16-1 9-4 16-7 23 3 8 6 15 7 24-15-3-23-12-34-16ZM130 64c2 8 6 14 12 17 6-5 9-13 10-22ZM90 69c3 8 10 13 18 14 1-5 1-10-1-15ZM44 65c4 8 12 13 21 13 0-4-1-7-3-10Z',
  lines: 'M38 32c8 9 8 22 0 32M50 46c36-3 80 0 120 1',
  spots:
    'M58 34h.1M72 30h.1M82 38h.1M96 30h.1M108 38h.1M120 33h.1M134 39h.1M150 41h.1M72 54h.1M100 55h.1M126 54h.1',
  eye: { cx: 20, cy: 41 },
};

const pike: FishShape = {
  body: 'M1 45c14-3 26-11 48-14 40-5 90-3 129 10v11c-39 13-89 15-129 11-20-2-34-7-47-12l22-3Z',
  fins: 'M134 32c3-12 12-19 24-18 5 7 6 15 4 24ZM176 41c10-4 17-14 31-17 0 9-4 16-10 23 6 6 10 13 10 22-14-3-21-13-31-17ZM137 60c3 11 11 17 22 16 4-6 5-13 3-21ZM94 63c3 8 10 13 19 13 1-5 0-9-2-14ZM48 61c3 8 10 13 19 13 1-4 0-8-2-11Z',
  lines:
    'M46 35c6 7 6 17 0 25M64 39h5M80 37h5M97 39h5M114 38h5M131 41h5M72 47h5M90 48h5M108 47h5M126 49h5M146 46h5M64 55h5M82 56h5M102 56h5',
  eye: { cx: 31, cy: 41 },
};

const catfish: FishShape = {
  body: 'M12 46c8-10 30-19 58-22 42-2 72 12 104 16v14c-32 3-62 17-104 16-28-1-48-7-57-18l13-3Z',
  fins: 'M62 26L72 3c8 6 13 14 15 22ZM136 33c7-7 16-8 22-3l-2 8ZM172 40c10-6 19-17 35-21-4 12-10 21-19 28 9 7 15 16 19 28-16-4-25-15-35-21ZM114 66c5 10 12 14 20 12 10-3 19-11 24-22ZM50 66c5 9 13 15 23 16 1-5 0-9-2-13ZM22 46C12 54 5 66 9 80c0-13 6-23 16-31ZM19 42C10 36 4 28 3 18c4 9 10 16 19 22ZM25 59c-3 6-3 12-1 17 0-6 1-11 4-16ZM33 62c-1 6 0 10 3 14-1-5-1-9 0-13Z',
  lines: 'M50 33c7 9 7 21 0 31M62 45c34-3 70 1 108 2',
  eye: { cx: 32, cy: 41 },
};

const drum: FishShape = {
  body: 'M3 51C10 33 40 18 76 18c40 0 68 16 98 20v17c-30 2-58 17-98 17-30 0-54-4-69-14l12-4Z',
  fins: 'M60 21L70 1c10 4 19 11 25 19ZM97 21c2-7 6-10 12-9 18 3 34 10 48 17l-1 7ZM172 38c11-3 20-11 33-14 2 15 2 30 0 45-13-3-22-11-33-14ZM128 64c2 9 7 16 14 18 5-6 7-14 7-23ZM58 70c3 9 10 15 20 16 2-5 1-10-1-15Z',
  lines: 'M44 30c9 10 9 25 0 36M56 37c34-8 66 7 96 10M56 52c11-3 22 0 30 7-11 4-23 1-30-7Z',
  spots: 'M164 42.5a1.5 1.5 0 1 0 .1 0',
  eye: { cx: 24, cy: 42 },
};

// The first match wins.
const shapesByName: [RegExp, FishShape][] = [
  [
    /crappie|bluegill|sunfish|pumpkinseed|redear|warmouth|rock bass|sheepshead|pompano|permit|scup|tilapia/i,
    panfish,
  ],
  [/trout|salmon|steelhead|kokanee|char\b|grayling|whitefish/i, trout],
  [/pike|musk|pickerel|\bgar\b|barracuda/i, pike],
  [/catfish|bullhead/i, catfish],
  [/drum|redfish|croaker/i, drum],
];

export function getFishShape(species = ''): FishShape {
  return shapesByName.find(([pattern]) => pattern.test(species))?.[1] ?? bass;
}

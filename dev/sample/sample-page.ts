import { colors, inks } from '@stickleaf/tokens';
import type { DayKey, Placement, Pose, Services, Timestamp } from '@stickleaf/types';
import type { SampleDay } from './sample-days';

const pose = (x: number, y: number, scale: number, rotation: number): Pose => ({
  x,
  y,
  scale,
  rotation,
});

/** For one, two and three drawings. */
const LAYOUTS = [
  [pose(0.5, 0.42, 1.4, -0.08)],
  [pose(0.33, 0.35, 1.15, -0.14), pose(0.68, 0.52, 1.1, 0.12)],
  [pose(0.3, 0.35, 1.2, -0.1), pose(0.75, 0.37, 0.95, 0.18), pose(0.56, 0.57, 0.85, 0.05)],
];
const NOTE_POSE = pose(0.47, 0.71, 1, -0.05);
const TIMES = ['07:45', '08:30', '09:14', '10:02', '12:20', '14:10', '16:35', '18:02', '21:05'];

/** Later for each item, different from day to day, and never after `now`. */
function addedAt(day: DayKey, index: number, now: Timestamp): Timestamp {
  const time = TIMES[(Number(day.slice(8)) % 3) + 2 * index];
  const timestamp = `${day}T${time}${now.slice(16)}`;
  return timestamp < now ? timestamp : now;
}

export function samplePage(
  { newId, clock }: Services,
  dayKey: DayKey,
  stickerIds: string[],
  note: SampleDay['note'],
): Placement[] {
  function placed(index: number, z: number, where = NOTE_POSE) {
    const createdAt = addedAt(dayKey, index, clock.now());
    return { ...where, id: newId(), dayKey, z, createdAt, updatedAt: createdAt };
  }

  const images = stickerIds.map((stickerId, index): Placement => ({
    ...placed(index, index + 2, LAYOUTS[stickerIds.length - 1]?.[index]),
    type: 'image',
    stickerId,
    text: null,
    fontId: null,
    colorHex: null,
  }));
  if (!note) return images;

  const [text, fontId, ink] = note;
  const colorHex = inks.find(({ name }) => name === ink)?.hex ?? colors.text;
  return [
    { ...placed(images.length, 1), type: 'text', stickerId: null, text, fontId, colorHex },
    ...images,
  ];
}

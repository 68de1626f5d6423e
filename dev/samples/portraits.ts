import { createAvatar } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import sharp from 'sharp';
import type { SamplePerson } from './people.ts';

/** Draws a PNG portrait from Pablo Stanley's Open Peeps (CC0). */
export function drawPortrait({ name, portrait: [head, skinColor] }: SamplePerson): Promise<Buffer> {
  const avatar = createAvatar(openPeeps, {
    seed: name,
    size: 384,
    head: [head],
    skinColor: [skinColor],
    face: ['calm', 'smile'],
    facialHairProbability: 0,
    maskProbability: 0,
    accessoriesProbability: 0,
    backgroundColor: ['d5ecd9', 'd6e8fa', 'fbe9cc', 'f3def7', 'fde0d6'],
  });
  return sharp(Buffer.from(avatar.toString())).png().toBuffer();
}

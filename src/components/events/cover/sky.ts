import type { TimeOfDay } from '../../../theme/coverColors';
import { drawCapsule, drawEllipse, formatPoint, movePoint, SCENE_WIDTH, type Point } from './paths';
import type { SceneContext, Shape } from './sceneTypes';

const STAR_COUNT = 18;

function drawCrescent(center: Point, radius: number): string {
  const top = formatPoint(movePoint(center, -15, radius));
  const bottom = formatPoint(movePoint(center, 125, radius));
  const innerRadius = radius * 0.95;
  return `M${top}A${radius} ${radius} 0 1 0 ${bottom}A${innerRadius} ${innerRadius} 0 0 1 ${top}Z`;
}

function drawBird(center: Point): string {
  return `M${formatPoint(center)}q-3 -4 -8 -3.4q5.4 -2.6 8 1.2q3 -4.4 8.4 -2.4q-5.4 0 -8.4 4.6Z`;
}

function paintStars({ colors, random }: SceneContext): Shape {
  const stars = Array.from({ length: STAR_COUNT }, (_, index) => {
    const x = ((index + random.nextNumber(0, 1)) * SCENE_WIDTH) / STAR_COUNT;
    return drawEllipse({ x, y: random.nextNumber(8, 92) }, random.pickItem([0.6, 0.9, 1.3]));
  });
  return { d: stars.join(''), fill: colors.highlight, fillOpacity: 0.75 };
}

function paintClouds({ colors, random }: SceneContext): Shape {
  const clouds = [random.nextNumber(35, 95), random.nextNumber(285, 330)].map(x => {
    const y = random.nextNumber(38, 66);
    return (
      drawCapsule({ x, y }, 52, 4.5) +
      drawCapsule({ x: x + random.nextNumber(-9, 9), y: y - 5 }, 18, 6.5)
    );
  });
  return { d: clouds.join(''), fill: colors.highlight, fillOpacity: 0.6 };
}

function paintBirds({ colors, random }: SceneContext): Shape {
  const leader = { x: random.nextNumber(135, 160), y: random.nextNumber(36, 50) };
  const flock = [leader, movePoint(leader, -118, 22), movePoint(leader, 160, 17)];
  return {
    d: flock
      .slice(random.pickItem([0, 1]))
      .map(drawBird)
      .join(''),
    fill: colors.near,
    fillOpacity: 0.8,
  };
}

export function paintSky(context: SceneContext, timeOfDay: TimeOfDay): Shape[] {
  const { colors, random, orb } = context;
  const isNight = timeOfDay === 'night';
  const radius = isNight ? 20 : random.pickItem([22, 26, 31]);
  const orbShapes = [
    { d: drawEllipse(orb, radius + 30), fill: colors.orb, fillOpacity: isNight ? 0.05 : 0.12 },
    { d: drawEllipse(orb, radius + 13), fill: colors.orb, fillOpacity: isNight ? 0.08 : 0.22 },
    { d: isNight ? drawCrescent(orb, radius) : drawEllipse(orb, radius), fill: colors.orb },
  ];
  if (isNight || timeOfDay === 'dusk') return [paintStars(context), ...orbShapes];
  return [...orbShapes, paintClouds(context), paintBirds(context)];
}

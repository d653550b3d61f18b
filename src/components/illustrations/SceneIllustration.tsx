import Svg, { Path, Rect } from 'react-native-svg';

type Scene = { background: string; shapes: [fill: string, path: string][] };

function drawCircle(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${radius * 2} 0a${radius} ${radius} 0 1 0 ${-radius * 2} 0`;
}

/** Drawn on a 100 × 100 canvas, back to front. */
const SCENES = {
  sunset: {
    background: '#FF9A6B',
    shapes: [
      ['#F2708A', 'M0 0h100v24H0z'],
      ['#FFBE7D', 'M0 42h100v24H0z'],
      ['#FFF0B8', drawCircle(62, 50, 15)],
      ['#3D6C8F', 'M0 66h100v34H0z'],
      ['#FFD9A0', 'M48 80h28v2.5H48zM54 87h16v2.5H54z'],
      [
        '#3A2A45',
        'M0 56h100v18h-6a13 11 0 0 0-26 0h-5a13 11 0 0 0-26 0h-5a13 11 0 0 0-26 0H0zM12 56V38l6-9 6 9v18z',
      ],
    ],
  },
  cafe: {
    background: '#1F7A78',
    shapes: [
      ['#C98B55', 'M0 68h100v32H0z'],
      [
        '#F3E6D4',
        'M18 76h64c-4 8-14 9-32 9s-28-1-32-9zM70 48h6a10 10 0 0 1 0 20h-9v-5h9a5 5 0 0 0 0-10h-6z',
      ],
      ['#FFFFFF', 'M27 44h46v12c0 13-9 21-23 21s-23-8-23-21z'],
      ['#7A4424', 'M30 44a20 4.5 0 1 0 40 0a20 4.5 0 1 0-40 0'],
      [
        '#BFE3DE',
        'M42 34c-6-8 5-9 0-18 9 8-1 10 0 18zM55 34c-6-8 5-9 0-18 9 8-1 10 0 18z',
      ],
    ],
  },
  street: {
    background: '#A9D6F0',
    shapes: [
      ['#F2D9B8', 'M0 70h100v30H0z'],
      ['#F6C453', 'M38 38l13-10 13 10v34H38z'],
      ['#E8734A', 'M0 4l40 26v44L0 96z'],
      ['#5C8FD0', 'M100 6L62 32v42l38 22z'],
      [
        '#FFF6E6',
        'M10 26l8 4v14l-8-2zM26 34l6 3v11l-6-2zM90 28l-8 4v13l8-2zM75 36l-6 3v10l6-2z',
      ],
      ['#5A3326', 'M46 72V60a5 5 0 0 1 10 0v12zM14 88V60l12-1v22z'],
      ['#D6336C', drawCircle(72, 60, 8) + drawCircle(82, 56, 7)],
    ],
  },
  mountains: {
    background: '#FDE3C0',
    shapes: [
      ['#FF9A6B', drawCircle(72, 28, 10)],
      ['#7C8FC9', 'M0 62l32-40 24 30 14-14 30 28v10H0z'],
      ['#FFFFFF', 'M32 22l11 14-7-2-4 6-4-6-7 2z'],
      ['#6DB7D9', 'M0 68h100v32H0z'],
      ['#2F6B4F', 'M0 100V72q28 2 50 28zM14 76l8-28 8 32z'],
    ],
  },
  park: {
    background: '#D7EEDC',
    shapes: [
      ['#8CC474', 'M0 64q50-14 100 0v36H0z'],
      ['#F4E3BF', 'M52 57h6q-8 20 18 43H34q22-22 18-43z'],
      ['#6B4428', 'M25 44h5v30h-5zM74 46h4v22h-4z'],
      ['#3B7D2B', drawCircle(27, 36, 18)],
      ['#F29A38', drawCircle(76, 40, 13)],
    ],
  },
} satisfies Record<string, Scene>;

type Props = { scene: keyof typeof SCENES };

/** An illustration that replaces a place's photo in onboarding. It fills its parent. */
export function SceneIllustration({ scene }: Props) {
  const { background, shapes } = SCENES[scene];
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="xMidYMid slice"
    >
      <Rect width={100} height={100} fill={background} />
      {shapes.map(([fill, path]) => (
        <Path key={path} d={path} fill={fill} />
      ))}
    </Svg>
  );
}

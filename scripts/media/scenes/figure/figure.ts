import { palette, shade } from '../palette';
import { place } from '../placement';
import type { Person } from '../schema';
import { disc, group, line, moved, shadow, shape, through, type Svg } from '../svg';
import { garments, type Garment } from './clothes';
import { hairstyles, head, skinTones } from './head';
import { skeleton, type Limb } from './skeleton';

const BUILDS = {
  man: { hair: 'short', trunk: 'M-25 4 L-27 -82 Q-26 -114 0 -114 Q27 -112 27 -76 L25 4Z' },
  woman: {
    hair: 'long',
    trunk: 'M-26 4 Q-16 -36 -23 -82 Q-22 -113 0 -113 Q16 -112 27 -80 Q31 -66 21 -54 Q18 -30 25 4Z',
  },
} as const;

const leg = ([hip, knee, ankle]: Limb, color: string, heel = 0): Svg => [
  line(through(hip, knee), color, 37),
  line(through(knee, ankle), color, 26),
  group(
    `translate(${ankle}) rotate(${heel})`,
    shape('M-14 -2 H12 Q34 2 34 13 H-14Z', palette.black),
  ),
];

const arm = (limb: Limb, sleeve: string, skin: string): Svg => [
  line(through(...limb), shade(sleeve), 21),
  line(through(...limb), sleeve, 18),
  disc(...limb[2], 12, skin),
];

/** Draws a person with `held` at the near hand, between the body and that arm. */
export function figure(person: Person, held: Svg): Svg {
  const { hip, lean, heel, nearArm, farArm, nearLeg, farLeg } = skeleton(person);
  const build = BUILDS[person.person];
  const skin = skinTones[person.skin];
  const top = palette[person.top];
  const pants = palette[person.pants];
  const hair = hairstyles[person.hair ?? build.hair](palette[person.hairColor]);
  const outfit: Garment[] = person.wears.map((name) => garments[name]);
  const worn = (part: keyof Garment): Svg => outfit.map((garment) => garment[part] ?? []);

  return place(person, [
    moved(12, 0, shadow(120)),
    arm(farArm, shade(top, 0.12), shade(skin, 0.06)),
    leg(farLeg, shade(pants)),
    leg(nearLeg, pants, heel),
    group(`translate(${hip}) rotate(${lean})`, [
      line('M1 -108 L3 -130', shade(skin, 0.08), 19),
      line(build.trunk, shade(top), 2),
      shape(build.trunk, top),
      worn('trunk'),
      group(`rotate(${person.nod} 2 -122) translate(5 -149)`, [head(skin, hair), worn('head')]),
    ]),
    moved(...nearArm[2], held),
    arm(nearArm, top, skin),
  ]);
}

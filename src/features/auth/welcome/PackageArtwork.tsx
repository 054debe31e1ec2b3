// Drawings of packages, each within a square of 100 units. Like photos, they ignore the theme.
import type { ReactNode } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

const PALETTE = {
  label: '#FBF6E9',
  carton: '#5B8DB8',
  cartonFold: '#8FB4D2',
  cartonSeal: '#44719A',
  oat: '#D3A23F',
  pesto: '#6E9230',
  lid: '#27405E',
  bag: '#7B4BA3',
  bagSeal: '#643A88',
  crisp: '#F2CB6B',
};

export function CartonArtwork(): ReactNode {
  return (
    <>
      <Rect x={38} y={12} width={24} height={7} rx={1} fill={PALETTE.cartonSeal} />
      <Path d="M38 18h24l7 12H31Z" fill={PALETTE.cartonFold} />
      <Path d="M31 30h38v55q0 3-3 3H34q-3 0-3-3Z" fill={PALETTE.carton} />
      <Circle cx={50} cy={53} r={12} fill={PALETTE.label} />
      <Path d="M50 44q9 9 0 18q-9-9 0-18Z" fill={PALETTE.oat} />
      <Path d="M40 73h20M44 80h12" stroke={PALETTE.label} strokeWidth={3} strokeLinecap="round" />
    </>
  );
}

export function JarArtwork(): ReactNode {
  return (
    <>
      <Rect x={27} y={28} width={46} height={56} rx={10} fill={PALETTE.pesto} />
      <Rect x={30} y={17} width={40} height={13} rx={4} fill={PALETTE.lid} />
      <Rect x={27} y={44} width={46} height={26} fill={PALETTE.label} />
      <Path d="M40 63q2-14 20-12q-2 14-20 12Z" fill={PALETTE.pesto} />
    </>
  );
}

export function BagArtwork(): ReactNode {
  return (
    <>
      <Path d="M26 19h48q-5 8-2 20t0 22t2 20H26q5-8 2-20t0-22t-2-20Z" fill={PALETTE.bag} />
      <Path d="M26 15h48v5H26ZM26 80h48v5H26Z" fill={PALETTE.bagSeal} />
      <Rect x={36} y={31} width={28} height={6} rx={3} fill={PALETTE.label} />
      <Ellipse cx={50} cy={58} rx={15} ry={11} fill={PALETTE.crisp} />
    </>
  );
}

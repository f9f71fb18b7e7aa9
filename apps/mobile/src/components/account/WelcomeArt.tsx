import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  ClipPath,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { colors, figures, gradients, sizes } from '../../constants/theme';

const CARD = { x: -60, y: -80, width: 120, height: 160, rx: 18 };
const HEART = 'M0 10C-16 0-11-11-4.5-10Q-1.5-9.5 0-6.5Q1.5-9.5 4.5-10C11-11 16 0 0 10Z';

/** From back to front. Each has hair behind the head and a fringe before it. */
const PEOPLE = [
  {
    place: 'translate(78 112) rotate(-11) scale(.9)',
    backdrop: gradients.rose,
    skin: figures.skins[0],
    hair: figures.hair[0],
    behind: 'M-38 46C-46 10-42-52 0-52S46 10 38 46Z',
    fringe: 'M-29-6C-32-52 32-52 29-6C18-12 8-22 4-30C-4-18-16-10-29-6Z',
  },
  {
    place: 'translate(242 112) rotate(11) scale(.9)',
    backdrop: gradients.peach,
    skin: figures.skins[2],
    hair: figures.hair[2],
    behind: 'M-29-4C-40-56 40-56 29-4Z',
    fringe: 'M-28-10C-36-40-14-60 28-52C38-44 32-24 28-10C26-20 23-26 18-28C2-22-12-24-20-28Z',
  },
  {
    place: 'translate(160 100) scale(1.1)',
    backdrop: gradients.lagoon,
    skin: figures.skins[1],
    hair: figures.hair[1],
    behind:
      'M-30 12A15 15 0 0 1-41-14A16 16 0 0 1-32-42A18 18 0 0 1-2-56A18 18 0 0 1 30-44A16 16 0 0 1 41-14A15 15 0 0 1 30 12Z',
    fringe: 'M-28-10C-32-50 32-50 28-10C22-30-22-30-28-10Z',
  },
];

function Person({
  place,
  backdrop,
  skin,
  hair,
  behind,
  fringe,
}: (typeof PEOPLE)[number]): ReactNode {
  const id = useId().replace(/\W/g, '');
  return (
    <G transform={place}>
      <LinearGradient id={`${id}fill`} x1={0} y1={0} x2={0.5} y2={1}>
        <Stop offset={0} stopColor={backdrop[0]} />
        <Stop offset={1} stopColor={backdrop[1]} />
      </LinearGradient>
      <ClipPath id={`${id}clip`}>
        <Rect {...CARD} />
      </ClipPath>
      <Rect {...CARD} fill={`url(#${id}fill)`} />
      <G clipPath={`url(#${id}clip)`}>
        <Path d={behind} fill={hair} />
        <Ellipse cy={84} rx={52} ry={48} fill={colors.surface} />
        <Path d="M-10 10H10V38Q0 52-10 38Z" fill={skin} />
        <Ellipse cy={-6} rx={26} ry={31} fill={skin} />
        <Path d={fringe} fill={hair} />
        <Path
          d="M-15-3Q-11-8-7-3M7-3Q11-8 15-3"
          fill="none"
          stroke={colors.page}
          strokeWidth={2.2}
          strokeLinecap="round"
        />
        <Path d="M-9 8H9Q8 17 0 17T-9 8Z" fill={colors.text} />
      </G>
      <Rect {...CARD} fill="none" stroke={colors.page} strokeWidth={3} />
    </G>
  );
}

/** Three drawn people on fanned cards. It takes whatever height the words and buttons leave. */
export function WelcomeArt(): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg viewBox="0 0 320 216" style={StyleSheet.absoluteFill} width="100%" height="100%">
        {PEOPLE.map((person) => (
          <Person key={person.place} {...person} />
        ))}
        <G transform="translate(160 188)">
          <Circle r={23} fill={colors.cream} stroke={colors.page} strokeWidth={4} />
          <Path d={HEART} fill={colors.page} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, minHeight: sizes.disc.lg } });

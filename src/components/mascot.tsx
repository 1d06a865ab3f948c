import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';

const OUTLINE = '#2A211C';
const COAT = '#3D322B';
const FAR_LEG = '#E9DDD2';
const WHITE = '#FFFFFF';
const BANDANA = '#F08A52';

/** The disc stays light in dark mode so that the dark coat keeps its outline. */
const SCENERY_COLORS = { light: { disc: '#FFE6D7', grass: '#A9DBB4' }, dark: { disc: '#F2C9A8', grass: '#3F8A5A' } };

const STROKE = { stroke: OUTLINE, strokeWidth: 3.5, strokeLinejoin: 'round', strokeLinecap: 'round' } as const;

function Scene({ width, children }: { width: number; children: ReactNode }): ReactNode {
  const { disc, grass } = SCENERY_COLORS[useTheme().scheme];
  return (
    <Svg width={width} height={(width * 250) / 350} viewBox="0 0 350 250" aria-hidden>
      <Circle cx={175} cy={128} r={118} fill={disc} />
      <Rect x={14} y={226} width={322} height={24} rx={12} fill={grass} />
      <G {...STROKE}>{children}</G>
    </Svg>
  );
}

function Hurdle(): ReactNode {
  return (
    <>
      <Rect x={112} y={182} width={126} height={13} rx={6} fill={WHITE} />
      <Path d="M138 182h24v13h-24zM188 182h24v13h-24z" fill="#E8733A" />
      <Path d="M102 160h14v72H76v-30zM248 160h-14v72h40v-30z" fill="#4A9AD4" />
    </>
  );
}

function DogHead(): ReactNode {
  return (
    <>
      <Path
        d="M204 48c0-20 16-30 32-30 16 0 26 10 30 22l16 6c8 4 6 20-6 24-10 4-22 10-38 10-20 0-34-12-34-32z"
        fill={COAT}
      />
      <Path
        d="M252 22c7 4 12 10 14 18l16 6c8 4 6 20-6 24-10 4-22 10-38 10-2-12 4-22 14-26 6-8 4-22 0-32z"
        fill={WHITE}
      />
      <Path d="M226 22c-10-14-32-16-50-4 8 16 22 26 36 26z" fill={COAT} />
      <Path d="M256 68c-4 10-2 18 5 18s9-8 8-17" fill="#F58F8F" />
      <Path d="M250 62c6 7 16 8 24 5" fill="none" />
      <Ellipse cx={283} cy={49} rx={5} ry={4} fill={OUTLINE} />
      <Circle cx={243} cy={43} r={7} fill={WHITE} stroke="none" />
      <Circle cx={245} cy={43} r={4} fill={OUTLINE} stroke="none" />
    </>
  );
}

export function Mascot({ width }: { width: number }): ReactNode {
  return (
    <Scene width={width}>
      <Hurdle />
      <G transform="translate(4 8)">
        <Path d="M108 84C88 84 70 74 62 52c-10 22 8 52 46 52z" fill={COAT} />
        <Path d="M62 52c-5 11-3 24 4 34l13-10c-8-6-13-13-17-24z" fill={WHITE} />
        <Path d="M128 108c-12 18-28 28-48 34-9 3-6 16 4 14 28-5 52-18 68-40z" fill={FAR_LEG} />
        <Path d="M208 100l56 4c10 1 9 15-1 15l-58 1z" fill={FAR_LEG} />
        <Path
          d="M100 96c4-24 44-30 78-30l38-6 12 40c-2 14-14 22-34 22-20 0-40-6-58-4-14 10-40 16-66 14-10-1-10-14 0-15 16-2 27-8 30-21z"
          fill={COAT}
        />
        <Path d="M186 66l30-8 14 42 26 18c9 6 1 18-8 13l-40-14c-18-6-26-30-22-51z" fill={WHITE} />
        <Path d="M86 115l2 18-18-1c-10-1-10-14 0-15z" fill={WHITE} />
        <Path d="M198 60l30 30-10 8-32 2z" fill={BANDANA} />
        <DogHead />
      </G>
    </Scene>
  );
}

const SITTING_WIDTH = 210;

/** The mascot sitting, with `icon` in a speech bubble. */
export function SittingMascot({ icon }: { icon: IconName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Scene width={SITTING_WIDTH}>
        <Path d="M108 214c-22 0-40-14-42-42-14 22 0 56 44 56z" fill={COAT} />
        <Path d="M66 172c-6 10-7 22-2 33l13-6c-6-7-10-16-11-27z" fill={WHITE} />
        <Path d="M176 160h18v58c12 0 13 14 2 14h-20z" fill={FAR_LEG} />
        <Path d="M142 108l42 10c8 30 4 70-12 114h-56c-22-6-22-42-2-66 12-14 20-34 28-58z" fill={COAT} />
        <Path d="M156 124l28-6c10 20 8 40-4 60l-4 40c12 0 13 14 2 14h-20c0-30-12-70-2-108z" fill={WHITE} />
        <Path d="M122 218h20c12 0 12 14 1 14h-21z" fill={WHITE} />
        <Path d="M138 114l50 8-12 34z" fill={BANDANA} />
        <G transform="translate(-70 46)">
          <DogHead />
        </G>
        <Path
          d="M262 12h36a30 30 0 0 1 30 30v20a30 30 0 0 1-30 30h-42l-26 12 6-24a30 30 0 0 1-4-18V42a30 30 0 0 1 30-30z"
          fill={colors.surfaceRaised}
        />
      </Scene>
      <View style={styles.bubbleIcon}>
        <Icon name={icon} size={28} color="primary" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ bubbleIcon: { position: 'absolute', left: 154, top: 16 } });

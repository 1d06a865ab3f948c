import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { Text } from '@/components/text';
import { FONTS } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';

const CHART_HEIGHT = 124;
const AXIS_WIDTH = 34;
const PLOT_MARGIN = 10;

/** Returns three evenly spaced values, in tenths, whose range contains every one of `speeds`. */
export function getAxisTicks(speeds: number[]): [number, number, number] {
  const lowestTenths = Math.floor(Math.min(...speeds) * 10);
  const stepTenths = Math.max(1, Math.ceil((Math.max(...speeds) * 10 - lowestTenths) / 2));
  return [lowestTenths / 10, (lowestTenths + stepTenths) / 10, (lowestTenths + 2 * stepTenths) / 10];
}

/** Plots two or more `speeds`, in metres per second, oldest first. */
export function SpeedChart({ speeds }: { speeds: number[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const ticks = getAxisTicks(speeds);
  const [lowestTick, , highestTick] = ticks;
  const getY = (speed: number): number =>
    PLOT_MARGIN + ((highestTick - speed) / (highestTick - lowestTick)) * (CHART_HEIGHT - 2 * PLOT_MARGIN);
  const getX = (index: number): number =>
    AXIS_WIDTH + PLOT_MARGIN + (index / (speeds.length - 1)) * (width - AXIS_WIDTH - 2 * PLOT_MARGIN);
  const description = t('results.history.speedDescription', {
    speeds: speeds.map((speed) => format.number(speed, 2)).join('; '),
  });
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="headline" role="heading" aria-level={2}>
          {t('results.history.speed')}
        </Text>
        <Text variant="caption">{t('results.history.speedCaption', { runCount: speeds.length })}</Text>
      </Row>
      <View
        accessible
        role="img"
        aria-label={description}
        style={{ height: CHART_HEIGHT }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            {ticks.map((tick) => (
              <G key={tick}>
                <SvgText x={0} y={getY(tick) + 4} fontFamily={FONTS.regular} fontSize={12} fill={colors.textSecondary}>
                  {format.number(tick, 1)}
                </SvgText>
                <Line x1={AXIS_WIDTH} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.border} />
              </G>
            ))}
            <Polyline
              points={speeds.map((speed, index) => `${getX(index)},${getY(speed)}`).join(' ')}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {speeds.map((speed, index) => (
              <Circle
                key={index}
                cx={getX(index)}
                cy={getY(speed)}
                r={4.5}
                fill={colors.surface}
                stroke={colors.primary}
                strokeWidth={2}
              />
            ))}
          </Svg>
        )}
      </View>
    </Card>
  );
}

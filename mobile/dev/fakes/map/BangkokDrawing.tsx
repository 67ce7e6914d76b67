import { type ReactElement, useId } from 'react';
import { Circle, Defs, G, Path, Pattern, Rect, Svg, Text } from 'react-native-svg';

import { COLORS, type ColorScheme } from '@/constants/theme';
import { BANGKOK_CENTER, type MapArea } from '@/utils/maps';

import { type Camera, projectPoint, UNITS_PER_KM, type Vector } from './projection';
import { CANALS_PATH, DISTRICTS, PARKS_PATH, RIVER_PATH, ROADS_PATH, STREET_TILE } from './shapes';

interface BangkokDrawingProps {
  camera: Camera;
  width: number;
  height: number;
  colorScheme: ColorScheme;
  circle?: MapArea;
  hasLabels: boolean;
}

const PALETTES = {
  light: {
    land: '#EBEFEC',
    street: '#FAFBFA',
    road: '#FFFFFF',
    roadEdge: '#E0E5E2',
    water: '#BBDDF3',
    park: '#CFE9CE',
    label: '#5C6B73',
  },
  dark: {
    land: '#151B20',
    street: '#1D252B',
    road: '#303B44',
    roadEdge: '#11161A',
    water: '#15364D',
    park: '#173527',
    label: '#8E9BA5',
  },
};

const CITY_RADIUS = 60 * UNITS_PER_KM;
const RIVER_WIDTH = 0.26 * UNITS_PER_KM;
// In points, at a scale of 1.
const LINE_WIDTHS = { street: 2.4, canal: 3, road: 6, roadEdge: 8.4 };
const LABEL_SPACING = { x: 80, y: 44 };
// Side streets fade out below this scale, where they would look like noise.
const FULL_STREET_SCALE = 0.7;

/** Omits each district that is too close to an earlier one. */
function layOutLabels(camera: Camera): (Vector & { name: string })[] {
  const labels: (Vector & { name: string })[] = [];
  for (const { name, point } of DISTRICTS) {
    const { x, y } = projectPoint(point, camera);
    const isClear = labels.every(
      (label) => Math.abs(label.x - x) > LABEL_SPACING.x || Math.abs(label.y - y) > LABEL_SPACING.y,
    );
    if (isClear) labels.push({ name, x, y });
  }
  return labels;
}

export function BangkokDrawing({
  camera,
  width,
  height,
  colorScheme,
  circle,
  hasLabels,
}: BangkokDrawingProps): ReactElement {
  const patternId = useId();
  const palette = PALETTES[colorScheme];
  const origin = projectPoint(BANGKOK_CENTER, camera);
  const circleCenter = circle && projectPoint(circle.center, camera);
  // Lines grow more slowly than the zoom, so that they stay legible at every scale.
  const lineScale = 1 / Math.sqrt(camera.scale);

  return (
    <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
      <Defs>
        <Pattern
          id={patternId}
          patternUnits="userSpaceOnUse"
          width={STREET_TILE.size}
          height={STREET_TILE.size}
        >
          <Path
            d={STREET_TILE.path}
            fill="none"
            stroke={palette.street}
            strokeWidth={LINE_WIDTHS.street * lineScale}
          />
        </Pattern>
      </Defs>
      <Rect x={-width / 2} y={-height / 2} width={width} height={height} fill={palette.land} />
      <G
        transform={`translate(${origin.x} ${origin.y}) scale(${camera.scale})`}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle
          r={CITY_RADIUS}
          fill={`url(#${patternId})`}
          fillOpacity={Math.min(1, camera.scale / FULL_STREET_SCALE) ** 2}
          transform="rotate(12)"
        />
        <Path
          d={PARKS_PATH}
          fill={palette.park}
          stroke={palette.park}
          strokeWidth={LINE_WIDTHS.road * lineScale}
        />
        <Path d={CANALS_PATH} stroke={palette.water} strokeWidth={LINE_WIDTHS.canal * lineScale} />
        <Path d={RIVER_PATH} stroke={palette.water} strokeWidth={RIVER_WIDTH} />
        <Path
          d={ROADS_PATH}
          stroke={palette.roadEdge}
          strokeWidth={LINE_WIDTHS.roadEdge * lineScale}
        />
        <Path d={ROADS_PATH} stroke={palette.road} strokeWidth={LINE_WIDTHS.road * lineScale} />
      </G>
      {hasLabels && (
        <G
          fill={palette.label}
          fontFamily="sans-serif"
          fontSize={11}
          fontWeight="500"
          textAnchor="middle"
        >
          {layOutLabels(camera).map(({ name, x, y }) => (
            <Text key={name} x={x} y={y}>
              {name}
            </Text>
          ))}
        </G>
      )}
      {circleCenter && (
        <Circle
          cx={circleCenter.x}
          cy={circleCenter.y}
          r={circle.radiusKm * UNITS_PER_KM * camera.scale}
          fill={COLORS[colorScheme].mapArea}
          stroke={COLORS[colorScheme].accent}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
}

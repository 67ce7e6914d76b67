import type { GeoPoint } from '@/api/generated';
import { BANGKOK_CENTER } from '@/utils/maps';

// Approximate outlines, each a list of "lat,lng" pairs. They are not survey data.
import bangkok from './bangkok.json';
import { projectPoint, type Vector } from './projection';

function parsePoint(pair: string): GeoPoint {
  const [lat, lng] = pair.split(',');
  return { lat: Number(lat), lng: Number(lng) };
}

function parseOutline(outline: string): Vector[] {
  const camera = { center: BANGKOK_CENTER, scale: 1 };
  return outline.split(' ').map((pair) => projectPoint(parsePoint(pair), camera));
}

function buildPolygonPath(outline: string): string {
  const corners = parseOutline(outline).map(({ x, y }) => `${x} ${y}`);
  return `M${corners.join('L')}Z`;
}

/** Rounds each corner with a curve that ends at the midpoint of the next segment. */
function buildCurvePath(outline: string): string {
  const commands = parseOutline(outline).map(({ x, y }, index, vertices) => {
    const nextVertex = vertices[index + 1];
    if (index === 0) return `M${x} ${y}`;
    if (!nextVertex) return `L${x} ${y}`;
    return `Q${x} ${y} ${(x + nextVertex.x) / 2} ${(y + nextVertex.y) / 2}`;
  });
  return commands.join('');
}

export const RIVER_PATH = buildCurvePath(bangkok.river);
export const CANALS_PATH = Object.values(bangkok.canals).map(buildCurvePath).join('');
export const ROADS_PATH = Object.values(bangkok.roads).map(buildCurvePath).join('');
export const PARKS_PATH = Object.values(bangkok.parks).map(buildPolygonPath).join('');

export const DISTRICTS = Object.entries(bangkok.districts).map(([name, pair]) => ({
  name,
  point: parsePoint(pair),
}));

/** Invented side streets, repeated between the real roads. */
export const STREET_TILE = {
  size: 200,
  path: [
    'M0 22L70 28L140 18L200 22M0 96L60 90L130 102L200 96M0 158L90 164L200 158',
    'M30 0L36 80L26 150L30 200M104 0L98 100L108 164L104 200M168 0L174 98L168 200',
    'M35 58H100M66 28V90M136 19V64H172M100 64H136M173 48H200M0 48H18V94',
    'M29 126H78V163M103 132H171M140 101V132M56 162V190H105M138 162V200M138 0V18',
  ].join(''),
};

import { createRange, getCyclicItem } from "./array";
import type { Random } from "./random";

type Point = readonly [x: number, y: number];

/** A closed curve whose points move by up to `jitter` pixels on each render, so that no two pieces are equal. */
interface JitteredOutline {
  points: Point[];
  jitter: number;
}

/** SVG path data or a jittered curve, centered on the origin. */
export type Outline = string | JitteredOutline;

export function getPolarPoint(degrees: number, radiusX: number, radiusY: number = radiusX): Point {
  const radians = (degrees * Math.PI) / 180;
  return [Math.cos(radians) * radiusX, Math.sin(radians) * radiusY];
}

export function createEllipse(radiusX: number, radiusY: number = radiusX): string {
  const halfArc = `A${radiusX} ${radiusY} 0 0 1`;
  return `M${-radiusX} 0${halfArc} ${radiusX} 0${halfArc} ${-radiusX} 0Z`;
}

export function createArc(radius: number, startDegrees: number, endDegrees: number): string {
  const largeArcFlag = endDegrees - startDegrees > 180 ? 1 : 0;
  const start = getPolarPoint(startDegrees, radius).join(" ");
  const end = getPolarPoint(endDegrees, radius).join(" ");
  return `M${start}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end}`;
}

export function createRectangle(width: number, height: number, cornerRadius: number): string {
  const [x, y] = [width / 2, height / 2];
  const [innerX, innerY] = [x - cornerRadius, y - cornerRadius];
  const corner = `A${cornerRadius} ${cornerRadius} 0 0 1`;
  return (
    `M${innerX} ${-y}${corner} ${x} ${-innerY}V${innerY}${corner} ${innerX} ${y}` +
    `H${-innerX}${corner} ${-x} ${innerY}V${-innerY}${corner} ${-innerX} ${-y}Z`
  );
}

/** An irregular ellipse. `roughness` is the jitter as a fraction of the smaller radius. */
export function createBlob(radiusX: number, radiusY = radiusX, roughness = 0.1, pointCount = 12): Outline {
  const points = createRange(pointCount).map(index => getPolarPoint((index * 360) / pointCount, radiusX, radiusY));
  return { points, jitter: Math.min(radiusX, radiusY) * roughness };
}

function createPolygon(corners: Point[], jitter: number, pointsPerEdge: number): Outline {
  const points = corners.flatMap(([x, y], cornerIndex) => {
    const [nextX, nextY] = getCyclicItem(corners, cornerIndex + 1);
    return createRange(pointsPerEdge).map((index): Point => {
      const fraction = index / pointsPerEdge;
      return [x + (nextX - x) * fraction, y + (nextY - y) * fraction];
    });
  });
  return { points, jitter };
}

/** An irregular rectangle. A higher `pointsPerEdge` gives sharper corners and a finer edge texture. */
export function createBlock(width: number, height: number, jitter = 3, pointsPerEdge = 2): Outline {
  const corners = [45, 135, 225, 315].map(degrees => getPolarPoint(degrees, width / Math.SQRT2, height / Math.SQRT2));
  return createPolygon(corners, jitter, pointsPerEdge);
}

/** An irregular isosceles triangle with its apex at the top. */
export function createTriangle(width: number, height: number, jitter = 1.5, pointsPerEdge = 5): Outline {
  const corners: Point[] = [
    [0, -height / 2],
    [width / 2, height / 2],
    [-width / 2, height / 2],
  ];
  return createPolygon(corners, jitter, pointsPerEdge);
}

export function renderPathData(outline: Outline, random: Random): string {
  if (typeof outline === "string") return outline;
  const { jitter } = outline;
  const points = outline.points.map(([x, y]): Point => [
    x + random.getNumber(-jitter, jitter),
    y + random.getNumber(-jitter, jitter),
  ]);
  // Each point is the control point of a quadratic curve between the midpoints of its two edges.
  const midpoints = points.map(([x, y], index) => {
    const [nextX, nextY] = getCyclicItem(points, index + 1);
    return `${(x + nextX) / 2} ${(y + nextY) / 2}`;
  });
  const curves = points.map(([x, y], index) => `Q${x} ${y} ${midpoints[index]}`);
  return `M${midpoints.at(-1)}${curves.join("")}Z`;
}

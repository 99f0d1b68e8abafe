import type { SKRSContext2D } from '@napi-rs/canvas';
import { vec3 } from 'gl-matrix';

import { lerpVector, rotateVector } from '@motion/quaternion';
import type { Vec3 } from '@motion/types';

import type { CameraState } from '../scene/hostCamera';
import { listCyclicPairs, subtract } from './vector';

export const SENSOR_WIDTH_MM = 36;

const NEAR_PLANE_M = 0.02;
/** Shapes extend past the edges by this much, so that a blur does not fade them there. */
const OVERSCAN_PX = 40;
const GRADIENT_STOP_COUNT = 48;

export type Pixel = [x: number, y: number];

function clipPolygon(polygon: Vec3[], getSignedDistance: (point: Vec3) => number): Vec3[] {
  if (polygon.every((point) => getSignedDistance(point) >= 0)) {
    return polygon;
  }
  return listCyclicPairs(polygon).flatMap(([start, end]) => {
    const startDistance = getSignedDistance(start);
    const endDistance = getSignedDistance(end);
    const points = startDistance >= 0 ? [start] : [];
    if (startDistance * endDistance < 0) {
      const crossing = startDistance / (startDistance - endDistance);
      points.push(lerpVector(start, end, crossing));
    }
    return points;
  });
}

/** A canvas seen through a camera: projects world geometry and paints it. */
export class Viewport {
  readonly width: number;
  readonly height: number;
  private readonly focalPx: number;
  private readonly right: Vec3;
  private readonly up: Vec3;
  private readonly forward: Vec3;
  private readonly frustumPlanes: ((point: Vec3) => number)[];

  constructor(
    readonly context: SKRSContext2D,
    readonly camera: CameraState,
  ) {
    this.width = context.canvas.width;
    this.height = context.canvas.height;
    this.focalPx = (camera.lens.focalMm / SENSOR_WIDTH_MM) * Math.max(this.width, this.height);
    this.right = rotateVector(camera.orientation, [1, 0, 0]);
    this.up = rotateVector(camera.orientation, [0, 1, 0]);
    this.forward = rotateVector(camera.orientation, [0, 0, -1]);
    const slopeX = (this.width / 2 + OVERSCAN_PX) / this.focalPx;
    const slopeY = (this.height / 2 + OVERSCAN_PX) / this.focalPx;
    this.frustumPlanes = [
      ([, , depth]) => depth - NEAR_PLANE_M,
      ([x, , depth]) => depth * slopeX - x,
      ([x, , depth]) => depth * slopeX + x,
      ([, y, depth]) => depth * slopeY - y,
      ([, y, depth]) => depth * slopeY + y,
    ];
  }

  getDistance(point: Vec3): number {
    return vec3.distance(point, this.camera.position);
  }

  /** The distance at which a view ray meets the floor; infinite if it never does. */
  getFloorDistance(elevationSine: number): number {
    return elevationSine < 0 ? Math.abs(this.camera.position[1] / elevationSine) : Infinity;
  }

  /** True if all the points are outside the same frustum plane. */
  isOutOfView(points: Vec3[]): boolean {
    const viewPoints = points.map((point) => this.toViewSpace(point));
    return this.frustumPlanes.some((getSignedDistance) =>
      viewPoints.every((point) => getSignedDistance(point) < 0),
    );
  }

  /** Returns the outline of the visible part, which is empty if there is none. */
  projectPolygon(polygon: Vec3[]): Pixel[] {
    const viewPolygon = polygon.map((point) => this.toViewSpace(point));
    return this.frustumPlanes
      .reduce(clipPolygon, viewPolygon)
      .map(([x, y, depth]) => [
        this.width / 2 + (x / depth) * this.focalPx,
        this.height / 2 - (y / depth) * this.focalPx,
      ]);
  }

  clearCanvas(): void {
    this.context.clearRect(0, 0, this.width, this.height);
  }

  fillCanvas(style: string | CanvasGradient): void {
    this.context.fillStyle = style;
    this.context.fillRect(0, 0, this.width, this.height);
  }

  tracePolygons(polygons: Vec3[][]): void {
    this.context.beginPath();
    for (const polygon of polygons) {
      const [first, ...others] = this.projectPolygon(polygon);
      if (first) {
        this.context.moveTo(...first);
        others.forEach((pixel) => this.context.lineTo(...pixel));
      }
    }
  }

  /** Polygons with the same winding are filled as their union. */
  fillPolygons(polygons: Vec3[][], style: string): void {
    this.tracePolygons(polygons);
    this.context.fillStyle = style;
    this.context.fill();
  }

  /** Fills the canvas with a gradient. `getColor` receives the sine of the view ray's elevation. */
  fillByElevation(getColor: (elevationSine: number) => string): void {
    const roll = Math.atan2(this.right[1], this.up[1]);
    const tilt = Math.atan2(this.forward[1], Math.hypot(this.right[1], this.up[1]));
    const radiusPx = Math.hypot(this.width, this.height) / 2;
    const [x, y] = [this.width / 2, this.height / 2];
    const [upX, upY] = [Math.sin(roll) * radiusPx, -Math.cos(roll) * radiusPx];
    const gradient = this.context.createLinearGradient(x - upX, y - upY, x + upX, y + upY);
    for (let index = 0; index <= GRADIENT_STOP_COUNT; index += 1) {
      const offset = index / GRADIENT_STOP_COUNT;
      const elevation = tilt + Math.atan(((2 * offset - 1) * radiusPx) / this.focalPx);
      gradient.addColorStop(offset, getColor(Math.sin(elevation)));
    }
    this.fillCanvas(gradient);
  }

  private toViewSpace(point: Vec3): [x: number, y: number, depth: number] {
    const offset = subtract(point, this.camera.position);
    return [
      vec3.dot(offset, this.right),
      vec3.dot(offset, this.up),
      vec3.dot(offset, this.forward),
    ];
  }
}

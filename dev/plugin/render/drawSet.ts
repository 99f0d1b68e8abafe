import { vec3 } from 'gl-matrix';

import { blurBackdrop, drawBlurredLayer, getBlurPx } from './depthOfField';
import { drawBackdrop } from './drawBackdrop';
import { applyHaze, formatColor } from './lighting';
import { PROPS, type Prop } from './props';
import type { Solid } from './solids';
import { subtract } from './vector';
import type { Viewport } from './viewport';

interface BlurGroup {
  blurPx: number;
  solids: Solid[];
}

/** In a stack, a solid can only be hidden by one that is closer to the camera's height. */
function sortSolidsBackToFront(viewport: Viewport, { solids }: Prop): Solid[] {
  const cameraHeightM = viewport.camera.position[1];
  function getHeightGap({ bottomM, topM }: Solid): number {
    return Math.max(bottomM - cameraHeightM, cameraHeightM - topM);
  }
  return solids.toSorted(
    (first, second) =>
      getHeightGap(second) - getHeightGap(first) ||
      viewport.getDistance(second.center) - viewport.getDistance(first.center),
  );
}

/** Returns the visible solids from back to front. */
function groupSolidsByBlur(viewport: Viewport): BlurGroup[] {
  const props = PROPS.toSorted(
    (first, second) => viewport.getDistance(second.position) - viewport.getDistance(first.position),
  );
  const groups: BlurGroup[] = [];
  for (const prop of props) {
    const solids = sortSolidsBackToFront(viewport, prop).filter(
      ({ vertices }) => !viewport.isOutOfView(vertices),
    );
    const blurPx = getBlurPx(viewport, viewport.getDistance(prop.position));
    const lastGroup = groups.at(-1);
    if (lastGroup?.blurPx === blurPx) {
      lastGroup.solids.push(...solids);
    } else if (solids.length > 0) {
      groups.push({ blurPx, solids });
    }
  }
  return groups;
}

function drawSolid(viewport: Viewport, { faces, center }: Solid): void {
  const distanceM = viewport.getDistance(center);
  const frontFaces = faces.filter(
    ({ normal, vertices }) => vec3.dot(normal, subtract(viewport.camera.position, vertices[0])) > 0,
  );
  frontFaces.forEach(({ vertices, color }, index) => {
    // The first colour fills the whole silhouette, or the background would show between faces.
    const polygons = index === 0 ? frontFaces.map((face) => face.vertices) : [vertices];
    viewport.fillPolygons(polygons, formatColor(applyHaze(color, distanceM)));
  });
}

/** `layer` is a scratch canvas with the same size and camera as `viewport`. */
export function drawSet(viewport: Viewport, layer: Viewport): void {
  viewport.clearCanvas();
  drawBackdrop(viewport);
  if (getBlurPx(viewport, Infinity) > 0) {
    blurBackdrop(viewport, layer);
  }
  for (const { blurPx, solids } of groupSolidsByBlur(viewport)) {
    if (blurPx === 0) {
      solids.forEach((solid) => drawSolid(viewport, solid));
    } else {
      layer.clearCanvas();
      solids.forEach((solid) => drawSolid(layer, solid));
      const outline = solids
        .flatMap(({ faces }) => faces)
        .flatMap(({ vertices }) => layer.projectPolygon(vertices));
      drawBlurredLayer(viewport, layer, blurPx, outline);
    }
  }
}

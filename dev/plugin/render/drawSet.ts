import { vec3 } from 'gl-matrix';

import { drawBlurred, getBlurPx, getDefocus } from './depthOfField';
import { drawBackdrop, drawDistantScenery } from './drawBackdrop';
import { drawFloorMarkings } from './drawFloor';
import { applyHaze, formatColor } from './lighting';
import { PROPS, type Prop } from './props';
import type { Solid } from './solids';
import { subtract } from './vector';
import type { Viewport } from './viewport';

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

/** In a stack, a solid can only be hidden by one that is closer to the camera's height. */
function drawProp(viewport: Viewport, { solids }: Prop): void {
  const cameraHeightM = viewport.camera.position[1];
  function getHeightGap({ bottomM, topM }: Solid): number {
    return Math.max(bottomM - cameraHeightM, cameraHeightM - topM);
  }
  solids
    .toSorted(
      (first, second) =>
        getHeightGap(second) - getHeightGap(first) ||
        viewport.getDistance(second.center) - viewport.getDistance(first.center),
    )
    .forEach((solid) => drawSolid(viewport, solid));
}

/** Paints from back to front. */
export function drawSet(viewport: Viewport, layer: Viewport): void {
  const getSoftness = (distanceM: number): number =>
    Math.min(1, 2 * getDefocus(viewport, distanceM));
  drawBackdrop(viewport);
  drawBlurred(
    viewport,
    layer,
    getBlurPx(viewport, Infinity),
    [
      [0, 0],
      [viewport.width, viewport.height],
    ],
    (target) => {
      drawDistantScenery(target);
      if (viewport.camera.lens.dofOn) {
        drawFloorMarkings(target, getSoftness);
      }
    },
  );
  drawFloorMarkings(viewport, (distanceM) => 1 - getSoftness(distanceM));
  const props = PROPS.toSorted(
    (first, second) => viewport.getDistance(second.position) - viewport.getDistance(first.position),
  );
  for (const prop of props) {
    const outline = prop.solids.flatMap(({ faces }) =>
      faces.flatMap(({ vertices }) => viewport.projectPolygon(vertices)),
    );
    if (outline.length > 0) {
      drawBlurred(
        viewport,
        layer,
        getBlurPx(viewport, viewport.getDistance(prop.position)),
        outline,
        (target) => drawProp(target, prop),
      );
    }
  }
}

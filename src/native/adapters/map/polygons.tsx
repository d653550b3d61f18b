import {
  createContext,
  Fragment,
  use,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import {
  Polygon,
  type MapPolygonProps as LibraryProps,
} from 'react-native-maps';

import type { MapPolygonProps } from '../../map';
import { convertPositions } from './regions';

/** `content` is the JSON of the library's props. */
type Shape = { id: string; zIndex: number; content: string };

const SetShapesContext = createContext<
  (update: (shapes: Shape[]) => Shape[]) => void
>(() => {});

/** Registers its shape with the enclosing `PolygonLayers`, which draws it. */
export function NativePolygon({
  outline,
  holes = [],
  fillColor,
  strokeColor = 'transparent',
  strokeWidth = 0,
  zIndex = 0,
}: MapPolygonProps) {
  const id = useId();
  const setShapes = use(SetShapesContext);
  const content = JSON.stringify({
    coordinates: convertPositions(outline),
    holes: holes.map(convertPositions),
    fillColor,
    strokeColor,
    strokeWidth,
  } satisfies LibraryProps);

  useLayoutEffect(() => {
    setShapes(shapes => [...shapes, { id, zIndex, content }]);
    return () => setShapes(shapes => shapes.filter(shape => shape.id !== id));
  }, [setShapes, id, zIndex, content]);
  return null;
}

/**
 * Android draws a polygon with its first props whenever React moves its view, so a shape's key
 * holds its content. Both platforms ignore `zIndex` and draw the last added polygon on top, so a
 * layer's key holds the content of the layers below it.
 */
export function PolygonLayers({ children }: { children: ReactNode }) {
  const [shapes, setShapes] = useState<Shape[]>([]);
  const zIndexes = [...new Set(shapes.map(shape => shape.zIndex))].sort(
    (first, second) => first - second,
  );

  return (
    <SetShapesContext value={setShapes}>
      {zIndexes.map(zIndex => (
        <Fragment
          key={JSON.stringify([
            zIndex,
            shapes.filter(shape => shape.zIndex < zIndex),
          ])}
        >
          {shapes
            .filter(shape => shape.zIndex === zIndex)
            .map(({ id, content }) => (
              <Polygon key={id + content} {...JSON.parse(content)} />
            ))}
        </Fragment>
      ))}
      {children}
    </SetShapesContext>
  );
}

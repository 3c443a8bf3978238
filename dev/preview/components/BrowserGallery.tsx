import {useRef, useState} from 'react';
import type {PointerEvent, ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {GalleryProps} from '../../../components/platform-components';
import {BrowserImage} from './BrowserImage';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const SCALE_PER_WHEEL_PX = 0.005;
const MIN_SWIPE_DISTANCE_PX = 50;
const INDEX_STEPS: Record<string, number> = {ArrowLeft: -1, ArrowRight: 1};
const IDENTITY_TRANSFORM = {scale: 1, x: 0, y: 0};

/** Drag or use the arrow keys to change photo. Double-click or scroll to zoom, then drag to pan. */
export function BrowserGallery({
  sources,
  initialIndex,
  onIndexChange,
}: GalleryProps): ReactElement {
  const [index, setIndex] = useState(initialIndex);
  const [{scale, x, y}, setTransform] = useState(IDENTITY_TRANSFORM);
  const dragOrigin = useRef({x: 0, y: 0});
  const source = sources[index];

  function changePhoto(indexStep: number): void {
    if (indexStep !== 0 && index + indexStep in sources) {
      setTransform(IDENTITY_TRANSFORM);
      setIndex(index + indexStep);
      onIndexChange(index + indexStep);
    }
  }

  function changeScale(nextScale: number): void {
    setTransform(
      nextScale <= 1
        ? IDENTITY_TRANSFORM
        : {scale: Math.min(nextScale, MAX_SCALE), x, y},
    );
  }

  function startDrag(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    dragOrigin.current = {x: event.clientX - x, y: event.clientY - y};
  }

  function continueDrag(event: PointerEvent): void {
    if (event.currentTarget.hasPointerCapture(event.pointerId)) {
      setTransform({
        scale,
        x: event.clientX - dragOrigin.current.x,
        y: scale === 1 ? 0 : event.clientY - dragOrigin.current.y,
      });
    }
  }

  function endDrag(event: PointerEvent): void {
    if (scale === 1) {
      const distancePx = dragOrigin.current.x - event.clientX;
      setTransform(IDENTITY_TRANSFORM);
      changePhoto(
        Math.abs(distancePx) < MIN_SWIPE_DISTANCE_PX
          ? 0
          : Math.sign(distancePx),
      );
    }
  }

  return (
    <div
      className="fill-parent gallery"
      tabIndex={0}
      onPointerDown={startDrag}
      onPointerMove={continueDrag}
      onPointerUp={endDrag}
      onDoubleClick={() => changeScale(scale === 1 ? DOUBLE_TAP_SCALE : 1)}
      onWheel={event => changeScale(scale - event.deltaY * SCALE_PER_WHEEL_PX)}
      onKeyDown={event => changePhoto(INDEX_STEPS[event.key] ?? 0)}>
      <div className="fill-parent" style={{scale, translate: `${x}px ${y}px`}}>
        {source && (
          <BrowserImage
            source={source}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        )}
      </div>
    </div>
  );
}

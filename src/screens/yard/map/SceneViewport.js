import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '../../../components/Button';
import { SceneDrawing } from './SceneDrawing';
import { findAtPoint } from './scene';

const HEIGHT = 290;
const MAX_ZOOM = 6;
const BUTTON_ZOOM = 2.5;
/** The drawing is this much larger than the viewport and scaled down, so that it stays sharp when zoomed. */
const OVERSAMPLING = 2;
/** A twist past this many radians turns the block by a quarter. */
const TURN_THRESHOLD = 0.45;

function clampOffset(offset, length, zoom) {
  'worklet';
  const limit = (length * (zoom - 1)) / 2;
  return Math.min(limit, Math.max(-limit, offset));
}

/** Shows a scene with pan, pinch and rotate. `onTurn` takes 1 or -1, and `onPress` what `findAtPoint` found. */
export function SceneViewport({ scene, label, onTurn, onPress }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const zoom = useSharedValue(1);
  const twist = useSharedValue(0);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const { bounds } = scene;
  const unit = Math.max(bounds.width / width, bounds.height / HEIGHT);

  function moveBy(changeX, changeY) {
    'worklet';
    offsetX.set(clampOffset(offsetX.get() + changeX, width, zoom.get()));
    offsetY.set(clampOffset(offsetY.get() + changeY, HEIGHT, zoom.get()));
  }

  function pressAt({ x, y }) {
    const toScene = (position, length, offset) =>
      ((position - length / 2 - offset.get()) / zoom.get()) * unit;
    const found = findAtPoint(scene, [
      bounds.x + bounds.width / 2 + toScene(x, width, offsetX),
      bounds.y + bounds.height / 2 + toScene(y, HEIGHT, offsetY),
    ]);
    if (found) onPress(found);
  }

  function toggleZoom() {
    zoom.set(withTiming(isZoomed ? 1 : BUTTON_ZOOM));
    offsetX.set(withTiming(0));
    offsetY.set(withTiming(0));
    setIsZoomed(!isZoomed);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const factor = Math.min(MAX_ZOOM, Math.max(1, zoom.get() * scaleChange)) / zoom.get();
      zoom.set(zoom.get() * factor);
      moveBy(
        (offsetX.get() + width / 2 - focalX) * (factor - 1),
        (offsetY.get() + HEIGHT / 2 - focalY) * (factor - 1),
      );
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, zoom.get() > 1.02));
  // Until the block is zoomed, a drag scrolls the screen.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => moveBy(changeX, changeY));
  const rotation = Gesture.Rotation()
    .onUpdate((event) => twist.set(event.rotation / 3))
    .onEnd((event) => {
      twist.set(withTiming(0));
      if (Math.abs(event.rotation) > TURN_THRESHOLD) scheduleOnRN(onTurn, Math.sign(event.rotation));
    });
  const tap = Gesture.Tap()
    .maxDistance(10)
    .runOnJS(true)
    .onEnd((event, isSuccess) => isSuccess && pressAt(event));

  const transform = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: zoom.get() / OVERSAMPLING },
      { rotate: `${twist.get()}rad` },
    ],
  }));
  const size = { width: width * OVERSAMPLING, height: HEIGHT * OVERSAMPLING };
  const canvas = {
    position: 'absolute',
    left: (width - size.width) / 2,
    top: (HEIGHT - size.height) / 2,
    ...size,
  };
  return (
    <View>
      <GestureDetector
        gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan, rotation), tap)}
        touchAction={isZoomed ? 'none' : 'pan-y'}
      >
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
          style={styles.viewport}
        >
          {width > 0 && (
            <Animated.View style={[canvas, transform]}>
              <SceneDrawing scene={scene} unit={unit} {...size} />
            </Animated.View>
          )}
        </View>
      </GestureDetector>
      <View style={[styles.control, styles.left]}>
        <IconButton icon="refresh-outline" label={t('map.rotate')} onPress={() => onTurn(1)} />
      </View>
      <View style={[styles.control, styles.right]}>
        <IconButton
          icon={isZoomed ? 'contract-outline' : 'expand-outline'}
          label={t(isZoomed ? 'map.zoomOut' : 'map.zoomIn')}
          onPress={toggleZoom}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { height: HEIGHT, overflow: 'hidden' },
  control: { position: 'absolute', top: 0 },
  left: { left: 0 },
  right: { right: 0 },
});

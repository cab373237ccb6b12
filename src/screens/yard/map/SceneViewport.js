import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '../../../components/Button';
import { SceneDrawing } from './SceneDrawing';
import { createAnimatedView } from './animatedView';
import { findAtPoint } from './scene';
import { computeSceneUnit, FITTED_VIEW, panView, toScenePoint, zoomView } from './viewTransform';

const MAX_HEIGHT = 290;
/** Leaves room for the suggested slot under the block on a small phone. */
const MAX_WINDOW_SHARE = 1 / 3;
const BUTTON_ZOOM = 2.5;
/** A pinch that ends below this zoom has returned to the whole block. */
const MIN_PAN_ZOOM = 1.02;
/** The drawing is this much larger than the viewport and scaled down, so that it stays sharp when zoomed. */
const OVERSAMPLING = 2;
/** A twist past this many radians turns the block by a quarter. */
const TURN_THRESHOLD = 0.45;

/** Shows a scene with pan, pinch and rotate. `onTurn` takes 1 or -1, and `onPress` what `findAtPoint` found. */
export function SceneViewport({ scene, label, onTurn, onPress }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const [{ transform, getView, setView, animateView, setTwist, releaseTwist }] = useState(() =>
    createAnimatedView(OVERSAMPLING),
  );
  const height = Math.min(MAX_HEIGHT, Math.round(useWindowDimensions().height * MAX_WINDOW_SHARE));
  const size = { width, height };

  function pressAt(position) {
    const found = findAtPoint(scene, toScenePoint(getView(), size, scene.bounds, position));
    if (found) onPress(found);
  }

  function toggleZoom() {
    animateView(isZoomed ? FITTED_VIEW : { ...FITTED_VIEW, zoom: BUTTON_ZOOM });
    setIsZoomed(!isZoomed);
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange((event) => setView(zoomView(getView(), size, event)))
    .onEnd(() => setIsZoomed(getView().zoom > MIN_PAN_ZOOM));
  // Until the block is zoomed, a drag scrolls the screen.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange((event) => setView(panView(getView(), size, event)));
  const rotation = Gesture.Rotation()
    .runOnJS(true)
    .onUpdate((event) => setTwist(event.rotation / 3))
    .onEnd((event) => {
      releaseTwist();
      if (Math.abs(event.rotation) > TURN_THRESHOLD) onTurn(Math.sign(event.rotation));
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(10)
    .onEnd((event, isSuccess) => isSuccess && pressAt(event));

  const drawingSize = { width: width * OVERSAMPLING, height: height * OVERSAMPLING };
  const canvas = {
    position: 'absolute',
    left: (width - drawingSize.width) / 2,
    top: (height - drawingSize.height) / 2,
    ...drawingSize,
    transform,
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
          style={[styles.viewport, { height }]}
        >
          {width > 0 && (
            <Animated.View style={canvas}>
              <SceneDrawing scene={scene} unit={computeSceneUnit(scene.bounds, size)} {...drawingSize} />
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
  viewport: { overflow: 'hidden' },
  control: { position: 'absolute', top: 0 },
  left: { left: 0 },
  right: { right: 0 },
});

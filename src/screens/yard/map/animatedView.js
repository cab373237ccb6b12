import { Animated } from 'react-native';
import { FITTED_VIEW } from './viewTransform';

const ANIMATION = { duration: 250, useNativeDriver: true };

/**
 * A `ViewTransform` and a twist in radians, held outside React so that a gesture renders nothing.
 * `transform` is the style of an `Animated.View` whose content is `oversampling` times the viewport's size.
 */
export function createAnimatedView(oversampling) {
  let view = FITTED_VIEW;
  const [zoom, x, y, twist] = [view.zoom, view.x, view.y, 0].map((value) => new Animated.Value(value));
  const listTargets = () => [
    [zoom, view.zoom],
    [x, view.x],
    [y, view.y],
  ];
  const animateValue = (value, toValue) => Animated.timing(value, { ...ANIMATION, toValue }).start();

  return {
    transform: [
      { translateX: x },
      { translateY: y },
      { scale: Animated.divide(zoom, oversampling) },
      { rotate: twist.interpolate({ inputRange: [0, 1], outputRange: ['0rad', '1rad'] }) },
    ],
    getView: () => view,
    setView(nextView) {
      view = nextView;
      listTargets().forEach(([value, target]) => value.setValue(target));
    },
    animateView(nextView) {
      view = nextView;
      listTargets().forEach(([value, target]) => animateValue(value, target));
    },
    setTwist: (radians) => twist.setValue(radians),
    releaseTwist: () => animateValue(twist, 0),
  };
}

import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

// These draw nothing. Each library loads much of itself only when one of its parts first mounts.

export function MotionRehearsal() {
  return <Animated.View style={useAnimatedStyle(() => ({ opacity: 0 }))} />;
}

export function GestureRehearsal() {
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={Gesture.Race(Gesture.Tap(), Gesture.Pan(), Gesture.Pinch())}>
        <View collapsable={false} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

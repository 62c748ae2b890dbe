import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MapView } from '@/components/map/MapView';
import { ClosedOverlay } from '@/components/Overlay';
import { FindQuiz } from '@/components/quiz/FindQuiz';
import { useAtlasStore } from '@/stores/atlasStore';
import { RoundScreen } from './RoundScreen';

const PAUSE_MS = 50;

/** Metro runs a module when its export is first read, so an argument here is loaded. */
const load = (..._exports: unknown[]) => null;

function Motion() {
  return <Animated.View style={useAnimatedStyle(() => ({ opacity: 0 }))} />;
}

function Gestures() {
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={Gesture.Race(Gesture.Tap(), Gesture.Pan(), Gesture.Pinch())}>
        <View collapsable={false} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const STEPS: (() => ReactNode)[] = [
  () => load(Animated.View),
  Motion,
  Gestures,
  () => load(useAtlasStore, MapView, RoundScreen, FindQuiz),
  ClosedOverlay,
  () => load(BottomSheet),
];

/** Starts the libraries of the map screens while the learner is still choosing, a step at a time. */
export function WarmUp() {
  const [index, setIndex] = useState(-1);
  useEffect(() => {
    if (index === STEPS.length) return;
    const timer = setTimeout(() => setIndex(index + 1), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [index]);
  const Step = STEPS[index];
  return (
    Step && (
      <View aria-hidden style={styles.unseen}>
        <Step />
      </View>
    )
  );
}

const styles = StyleSheet.create({ unseen: { position: 'absolute', pointerEvents: 'none' } });

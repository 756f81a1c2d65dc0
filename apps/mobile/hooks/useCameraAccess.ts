import { useIsFocused } from '@react-navigation/native';
import { Camera } from 'expo-camera';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Asks for the camera once, and looks again on each return, which may be from the system's settings. */
export function useCameraAccess(): { access: 'asking' | 'granted' | 'denied'; inView: boolean } {
  const inBackground = useSyncExternalStore(watchAppState, () => AppState.currentState === 'background');
  const inView = useIsFocused() && !inBackground;
  const [access, setAccess] = useState<'asking' | 'granted' | 'denied'>('asking');
  const firstAnswer = useRef<Promise<{ granted: boolean }>>(undefined);

  useEffect(() => {
    if (!inView) return;
    // Android's question itself sends the app to the background, so asking on each return would never end.
    const answer = firstAnswer.current
      ? firstAnswer.current.then(Camera.getCameraPermissionsAsync)
      : (firstAnswer.current = Camera.requestCameraPermissionsAsync());
    answer.then(
      ({ granted }) => setAccess(granted ? 'granted' : 'denied'),
      () => setAccess('denied'),
    );
  }, [inView]);

  return { access, inView };
}

import { Animated } from 'react-native';

// A toast slides in on timers, which would update the screen between a test's steps.
Animated.spring = (value, { toValue }) => ({
  start(done) {
    value.setValue(toValue);
    done?.({ finished: true });
  },
});

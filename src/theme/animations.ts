// Reanimated skips these animations when the system's reduce-motion setting is on.
export const TRANSITION_DURATION_MS = 240;
export const PRESS_DURATION_MS = 100;
export const SPRING_CONFIG = { duration: 280, dampingRatio: 0.7 };

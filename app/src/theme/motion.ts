/** Reanimated skips these animations when the system asks for reduced motion. */
export const FADE = { duration: 250 }
export const SHEET_SPRING = { duration: 250, dampingRatio: 1 }

export const breathing = {
  durationMs: 3200,
  keyframes: {
    '0%': { transform: [{ scaleX: 1 }, { scaleY: 1 }] },
    '50%': { transform: [{ scaleX: 1.012 }, { scaleY: 1.03 }] },
    '100%': { transform: [{ scaleX: 1 }, { scaleY: 1 }] },
  },
};

export const blinking = {
  durationMs: 4300,
  keyframes: {
    '0%': { transform: [{ scaleY: 1 }] },
    '95%': { transform: [{ scaleY: 1 }] },
    '97%': { transform: [{ scaleY: 0.1 }] },
    '100%': { transform: [{ scaleY: 1 }] },
  },
};

export const talking = {
  durationMs: 620,
  keyframes: {
    '0%': { transform: [{ scaleY: 1 }] },
    '28%': { transform: [{ scaleY: 0.6 }] },
    '50%': { transform: [{ scaleY: 0.92 }] },
    '72%': { transform: [{ scaleY: 0.55 }] },
    '100%': { transform: [{ scaleY: 1 }] },
  },
};

export const waving = {
  durationMs: 700,
  keyframes: {
    '0%': { transform: [{ rotate: '0deg' }] },
    '50%': { transform: [{ rotate: '-20deg' }] },
    '100%': { transform: [{ rotate: '0deg' }] },
  },
};

export const jumping = {
  durationMs: 1400,
  keyframes: {
    '0%': { transform: [{ translateY: '0%' }, { scaleY: 1 }] },
    '12%': { transform: [{ translateY: '0%' }, { scaleY: 0.92 }] },
    '32%': { transform: [{ translateY: '-11%' }, { scaleY: 1.03 }] },
    '50%': { transform: [{ translateY: '0%' }, { scaleY: 0.95 }] },
    '62%': { transform: [{ translateY: '0%' }, { scaleY: 1 }] },
    '100%': { transform: [{ translateY: '0%' }, { scaleY: 1 }] },
  },
} as const;

export const shadows = {
  card: '0 1px 3px rgba(17, 24, 39, 0.1)',
  bar: '0 -2px 12px rgba(0, 0, 0, 0.1)',
  floating: '0 6px 24px rgba(0, 0, 0, 0.22)',
} as const;

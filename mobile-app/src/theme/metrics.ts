export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32, hero: 48 };

export type Spacing = keyof typeof spacing;

export const radii = { tag: 4, chip: 6, control: 8, card: 12, sheet: 16 };

export const sizes = {
  touchTarget: 44,
  button: 52,
  tabletMinWidth: 768,
  tabletMinHeight: 500,
  overlayMaxWidth: 580,
  contentMaxWidth: 680,
  wideContentMaxWidth: 1080,
};

export const motion = {
  fastMs: 120,
  normalMs: 200,
  slowMs: 320,
  pressedScale: 0.97,
  fillSpring: { duration: 700, dampingRatio: 1 },
};

export const Colors = {
  light: {
    page: '#F9F9F9',
    card: '#FFFFFF',
    field: '#F2F2F7',
    separator: '#E5E5EA',
    text: '#000000',
    secondary: '#666666',
    accent: '#007AFF',
    accentButton: '#0066D6',
    destructiveButton: '#C01F16',
    onButton: '#FFFFFF',
    backdrop: 'rgba(0, 0, 0, 0.45)',
    // `text` has a contrast of 4.5 or more on `tint`, the page and cards; `fill` is for shapes only.
    tones: {
      safe: { fill: '#34C759', text: '#17702F', tint: '#E1F7E6' },
      suspicious: { fill: '#FF9500', text: '#8F4E00', tint: '#FFF0DB' },
      dangerous: { fill: '#FF3B30', text: '#C01F16', tint: '#FFE7E5' },
      accent: { fill: '#007AFF', text: '#0066D6', tint: '#E8F1FF' },
      neutral: { fill: '#8E8E93', text: '#666666', tint: '#EDEDF2' },
    },
  },
  dark: {
    page: '#000000',
    card: '#1C1C1E',
    field: '#2C2C2E',
    separator: '#38383A',
    text: '#FFFFFF',
    secondary: '#98989D',
    accent: '#0A84FF',
    accentButton: '#0066D6',
    destructiveButton: '#C01F16',
    onButton: '#FFFFFF',
    backdrop: 'rgba(0, 0, 0, 0.7)',
    tones: {
      safe: { fill: '#30D158', text: '#30D158', tint: '#0F2916' },
      suspicious: { fill: '#FF9F0A', text: '#FF9F0A', tint: '#2E1E05' },
      dangerous: { fill: '#FF453A', text: '#FF453A', tint: '#2D0D0B' },
      accent: { fill: '#0A84FF', text: '#409CFF', tint: '#0B2340' },
      neutral: { fill: '#8E8E93', text: '#A5A5AA', tint: '#2C2C2E' },
    },
  },
};

export const CameraColors = {
  background: '#15171A',
  reticle: '#FFD60A',
  pill: 'rgba(0, 0, 0, 0.6)',
  text: '#FFFFFF',
};

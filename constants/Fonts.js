import { Platform } from 'react-native';

export const FontFiles = {
  Inter_400Regular: require('../assets/fonts/Inter_400Regular.ttf'),
  Inter_500Medium: require('../assets/fonts/Inter_500Medium.ttf'),
  Inter_600SemiBold: require('../assets/fonts/Inter_600SemiBold.ttf'),
  Inter_700Bold: require('../assets/fonts/Inter_700Bold.ttf'),
};

export const Fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  monospace: Platform.select({ ios: 'Menlo', default: 'monospace' }),
};

export const TextStyles = {
  tabTitle: { fontFamily: Fonts.bold, fontSize: 32, lineHeight: 40, letterSpacing: -0.6 },
  display: { fontFamily: Fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: Fonts.semiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: Fonts.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  label: { fontFamily: Fonts.medium, fontSize: 17, lineHeight: 23, letterSpacing: -0.3 },
  body: { fontFamily: Fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: Fonts.semiBold, fontSize: 15, lineHeight: 21 },
  hint: { fontFamily: Fonts.regular, fontSize: 13, lineHeight: 18 },
  hintStrong: { fontFamily: Fonts.semiBold, fontSize: 13, lineHeight: 18 },
  section: {
    fontFamily: Fonts.semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
  code: { fontFamily: Fonts.monospace, fontSize: 13, lineHeight: 19 },
  codeTitle: { fontFamily: Fonts.monospace, fontSize: 20, lineHeight: 27, fontWeight: '700' },
};

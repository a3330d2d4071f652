import { Platform } from 'react-native';

// iOS resolves an embedded font by its PostScript name, and Android by its file name.
export const fontFamilies = Platform.select({
  ios: {
    displayRegular: 'Fraunces-Regular',
    displayBold: 'Fraunces-SemiBold',
    regular: 'Figtree-Regular',
    semiBold: 'Figtree-SemiBold',
    bold: 'Figtree-Bold',
  },
  default: {
    displayRegular: 'Fraunces_400Regular',
    displayBold: 'Fraunces_600SemiBold',
    regular: 'Figtree_400Regular',
    semiBold: 'Figtree_600SemiBold',
    bold: 'Figtree_700Bold',
  },
});

// Must load first: libraries read the window size when they are imported.
import './react-native-web-patches';

import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { registerRootComponent } from 'expo';
import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';

import { App } from '../src/root/app';
import { loadSampleFixture } from './load-sample-fixture';
import { parsePreviewOptions } from './preview-options';
import { createBrowserServices } from './services/create-browser-services';
import { SimulatedSafeArea } from './simulated-safe-area';

const options = parsePreviewOptions(location.search);
if (options.fixture) loadSampleFixture();
const services = createBrowserServices(options);

function Preview(): ReactElement | null {
  const [hasLoadedFonts, fontError] = useFonts({
    Figtree_400Regular,
    Figtree_600SemiBold,
    Figtree_700Bold,
    Fraunces_400Regular,
    Fraunces_600SemiBold,
  });
  if (fontError) throw fontError;
  if (!hasLoadedFonts) return null;

  return (
    <SimulatedSafeArea>
      <App services={services} />
    </SimulatedSafeArea>
  );
}

registerRootComponent(Preview);

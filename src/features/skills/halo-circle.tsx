import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '../../ui/theme';

/** A solid disc inside two translucent rings. */
export function HaloCircle({ diameter }: { diameter: number }): ReactElement {
  const { primary } = useColors();
  return (
    <View aria-hidden>
      <Svg width={diameter} height={diameter} viewBox="-50 -50 100 100">
        <Circle r={50} fill={primary} opacity={0.12} />
        <Circle r={42} fill={primary} opacity={0.2} />
        <Circle r={34} fill={primary} />
      </Svg>
    </View>
  );
}

import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { illustrations } from './illustration-sources';
import { radius } from './tokens';

export type IllustrationName = keyof typeof illustrations;

interface IllustrationProps {
  name: IllustrationName;
  style: StyleProp<ViewStyle>;
}

/** A decorative picture that covers the box given by `style`. */
export function Illustration({ name, style }: IllustrationProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Image
        source={illustrations[name].source}
        resizeMode="cover"
        accessibilityIgnoresInvertColors
        style={styles.image}
      />
    </View>
  );
}

export function Thumbnail({ name, size }: { name: IllustrationName; size: number }): ReactElement {
  return (
    <Illustration name={name} style={{ width: size, height: size, borderRadius: radius.md }} />
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});

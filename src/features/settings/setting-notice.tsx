import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../ui/notice';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';

/** Explains, below a row of a `ListGroup`, why that setting is not in effect. */
export function SettingNotice(props: ComponentProps<typeof Notice>): ReactElement {
  useAnnouncement(props.message);
  return (
    <View style={styles.container}>
      <Notice {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingBottom: spacing.md } });

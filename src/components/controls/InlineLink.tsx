import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonAction } from './Button';

/** A text button that lines up with the text above it. */
export function InlineLink(props: ButtonAction & { accessibilityLabel?: string }): ReactNode {
  return <Button variant="text" size="small" style={styles.link} {...props} />;
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 0 },
});

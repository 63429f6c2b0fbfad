import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components';
import type { ButtonAction } from '@/components/controls/Button';

/** A text button that lines up with the text above it. */
export function InlineLink(props: ButtonAction & { accessibilityLabel?: string }): ReactNode {
  return <Button variant="text" size="small" style={styles.link} {...props} />;
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 0 },
});

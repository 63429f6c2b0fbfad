import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';

type HostElement = typeof screen.root;

function isTextInput({ type }: HostElement) {
  return String(type) === 'TextInput';
}

// Pressable and the Touchables give their host view `onClick`, and Text keeps `onPress`.
function isPressable({ type, props }: HostElement) {
  return typeof type === 'string' && Boolean(props.onClick ?? props.onPress);
}

function getRole(control: HostElement): string | undefined {
  return isTextInput(control) ? 'textbox' : (control.props.role ?? control.props.accessibilityRole);
}

function getLabel(control: HostElement): string {
  const texts = within(control).queryAllByText(/\S/);
  const textContent = texts.flatMap(({ children }) => children).join(' ');
  return control.props['aria-label'] ?? control.props.accessibilityLabel ?? textContent;
}

/** Describes each pressable or input that a screen reader reaches without a role or a label. */
export function listControlDefects() {
  const controls: HostElement[] = screen.UNSAFE_root.findAll(
    (element: HostElement) => isTextInput(element) || isPressable(element),
  );
  return controls
    .filter((control) => !isHiddenFromAccessibility(control))
    .map((control) => ({ role: getRole(control), label: getLabel(control) }))
    .filter(({ role, label }) => !role || !label);
}

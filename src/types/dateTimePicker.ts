/** The props of the system's picker: an inline view on iOS, and a dialog on Android. */
export interface DateTimePickerProps {
  accessibilityLabel: string;
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  /** Called on every change of the inline view, or once when the dialog is confirmed. */
  onChange: (value: Date) => void;
  /** Called when the dialog is cancelled. */
  onDismiss: () => void;
}

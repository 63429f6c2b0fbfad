/** Controls screenshots, screen recordings and Android's app switcher thumbnail. */
export interface ScreenCapture {
  preventCapture(): Promise<void>;
  allowCapture(): Promise<void>;
}

import type { ScreenCapture } from '@/types/screenCapture';

export class FakeScreenCapture implements ScreenCapture {
  isPrevented = false;

  async preventCapture(): Promise<void> {
    this.isPrevented = true;
  }

  async allowCapture(): Promise<void> {
    this.isPrevented = false;
  }
}

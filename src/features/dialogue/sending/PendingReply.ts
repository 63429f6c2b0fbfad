import type { Message, PersonaId } from '@/types/entities';

/** A reply in progress. Its text is outside React state, so a delta renders only its subscriber. */
export class PendingReply {
  readonly abortController = new AbortController();
  private readonly listeners = new Set<() => void>();
  private text = '';

  constructor(
    readonly userMessage: Message,
    readonly personaId: PersonaId,
  ) {}

  readonly getText = (): string => this.text;

  readonly appendText = (delta: string): void => {
    this.text += delta;
    this.listeners.forEach((listener) => listener());
  };

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}

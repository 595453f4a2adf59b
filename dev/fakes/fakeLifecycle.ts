import type { AppLifecycle } from '../../src/services/appServices';

type Listener = (isInForeground: boolean) => void;

export class FakeLifecycle implements AppLifecycle {
  private readonly listeners = new Set<Listener>();

  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setForeground(isInForeground: boolean): void {
    [...this.listeners].forEach(listener => listener(isInForeground));
  }
}

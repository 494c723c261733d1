export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  subscribeToState(listener: (state: LifecycleState) => void): () => void;
  subscribeToUncaughtErrors(listener: (error: unknown) => void): () => void;
}

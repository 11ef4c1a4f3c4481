import { useRuntime } from '@/runtime/runtime-context';

/** Returns a function that runs a user's action at once and shows its failure, thrown or rejected. */
export function useRunAction(): (action: () => unknown) => void {
  const { notices } = useRuntime();
  return (action) => {
    new Promise((resolve) => resolve(action())).catch(notices.showError);
  };
}

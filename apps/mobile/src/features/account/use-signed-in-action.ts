import { useLatestCallback } from '../../hooks/use-latest-callback.ts';
import { useAccount } from './account-context.tsx';

/**
 * Guards a write. For a guest, the returned function opens the sign-in sheet with `getReason`'s
 * sentence, and runs `action` after sign-in. The calling component must stay mounted until then,
 * so call this hook in a screen and not inside a sheet.
 */
export function useSignedInAction<Arguments extends unknown[]>(
  action: (...parameters: Arguments) => void,
  getReason: (...parameters: NoInfer<Arguments>) => string,
): (...parameters: Arguments) => void {
  const { user, openSignIn } = useAccount();
  // The guest's closure has no user, so the action that runs is that of the signed-in render.
  const runLatestAction = useLatestCallback(action);

  return (...parameters) => {
    if (user !== null) {
      action(...parameters);
      return;
    }
    openSignIn({
      reason: getReason(...parameters),
      onSignedIn: () => runLatestAction(...parameters),
    });
  };
}

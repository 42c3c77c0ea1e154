import { useMutation } from '@tanstack/react-query';
import { requestSignInCodeEndpoint, signInEndpoint } from '@tune-tracker/core/api/auth.ts';
import { useState } from 'react';
import { hasErrorCode } from '../../../api/api-client.ts';
import { useApiClient, useServerClock } from '../../../api/api-context.tsx';
import { showErrorToast } from '../../../components/toast.tsx';
import { useLocalization } from '../../../i18n/localization-context.tsx';
import { usePreferences } from '../../../preferences/preferences-context.tsx';
import { useAccount } from '../account-context.tsx';

type SignInStep = { name: 'email' } | { name: 'code' | 'displayName'; sentAt: Date };

interface SignInFlow {
  step: SignInStep;
  email: string;
  isBusy: boolean;
  submitError: Error | null;
  requestCode: (email: string) => void;
  /** Calls `onRejected` when `code` is incorrect or has expired. */
  submitCode: (code: string, onRejected: () => void) => void;
  submitDisplayName: (displayName: string) => void;
  returnToEmail: () => void;
}

function isCodeRejection(error: Error): boolean {
  return (
    hasErrorCode(error, 'SIGN_IN_CODE_INCORRECT') || hasErrorCode(error, 'SIGN_IN_CODE_EXPIRED')
  );
}

export function useSignInFlow(): SignInFlow {
  const apiClient = useApiClient();
  const serverClock = useServerClock();
  const { language } = useLocalization();
  const { setCredentials } = useAccount();
  const { preferences, updatePreferences } = usePreferences();
  const [step, setStep] = useState<SignInStep>({ name: 'email' });
  const [email, setEmail] = useState('');
  const [acceptedCode, setAcceptedCode] = useState('');

  function moveToStep(name: 'code' | 'displayName'): void {
    setStep((current) => (current.name === 'email' ? current : { ...current, name }));
  }

  const submission = useMutation({
    mutationFn: (values: { code: string; displayName?: string }) =>
      apiClient.sendRequest(signInEndpoint, {
        body: { ...values, email, locale: preferences.locale },
      }),
    onSuccess(result, { code }) {
      if (result.status === 'displayNameRequired') {
        setAcceptedCode(code);
        moveToStep('displayName');
        return;
      }
      // A language chosen on this phone wins over the account's.
      if (preferences.locale === 'system') updatePreferences({ locale: result.user.locale });
      setCredentials({ authToken: result.authToken, user: result.user });
    },
    onError(error) {
      if (isCodeRejection(error)) moveToStep('code');
    },
  });

  const codeRequest = useMutation({
    mutationFn: (address: string) =>
      apiClient.sendRequest(requestSignInCodeEndpoint, { body: { email: address, language } }),
    onSuccess(_response, address) {
      submission.reset();
      setEmail(address);
      setStep({ name: 'code', sentAt: serverClock.getNow() });
    },
    onError: showErrorToast,
  });

  return {
    step,
    email,
    isBusy: codeRequest.isPending || submission.isPending,
    submitError: submission.error,
    requestCode: codeRequest.mutate,
    submitCode(code, onRejected) {
      submission.mutate(
        { code },
        {
          onError(error) {
            if (isCodeRejection(error)) onRejected();
          },
        },
      );
    },
    submitDisplayName: (displayName) => submission.mutate({ code: acceptedCode, displayName }),
    returnToEmail: () => setStep({ name: 'email' }),
  };
}

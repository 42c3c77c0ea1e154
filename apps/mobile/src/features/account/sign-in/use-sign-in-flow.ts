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
  code: string;
  isBusy: boolean;
  submitError: Error | null;
  setCode: (code: string) => void;
  requestCode: (email: string) => void;
  submitCode: (values: { code: string; displayName?: string }) => void;
  returnToEmail: () => void;
}

export function useSignInFlow(): SignInFlow {
  const apiClient = useApiClient();
  const serverClock = useServerClock();
  const { language } = useLocalization();
  const { setCredentials } = useAccount();
  const { preferences, updatePreferences } = usePreferences();
  const [step, setStep] = useState<SignInStep>({ name: 'email' });
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');

  function moveToStep(name: 'code' | 'displayName'): void {
    setStep((current) => (current.name === 'email' ? current : { ...current, name }));
  }

  const submission = useMutation({
    mutationFn: (values: { code: string; displayName?: string }) =>
      apiClient.sendRequest(signInEndpoint, {
        body: { ...values, email, locale: preferences.locale },
      }),
    onSuccess(result) {
      if (result.status === 'displayNameRequired') {
        moveToStep('displayName');
        return;
      }
      // A language chosen on this phone wins over the account's.
      if (preferences.locale === 'system') updatePreferences({ locale: result.user.locale });
      setCredentials({ authToken: result.authToken, user: result.user });
    },
    onError(error) {
      if (
        hasErrorCode(error, 'SIGN_IN_CODE_INCORRECT') ||
        hasErrorCode(error, 'SIGN_IN_CODE_EXPIRED')
      ) {
        setCode('');
        moveToStep('code');
      }
    },
  });

  const codeRequest = useMutation({
    mutationFn: (address: string) =>
      apiClient.sendRequest(requestSignInCodeEndpoint, { body: { email: address, language } }),
    onSuccess(_response, address) {
      submission.reset();
      setEmail(address);
      setCode('');
      setStep({ name: 'code', sentAt: serverClock.getNow() });
    },
    onError: showErrorToast,
  });

  return {
    step,
    email,
    code,
    setCode,
    isBusy: codeRequest.isPending || submission.isPending,
    submitError: submission.error,
    requestCode: codeRequest.mutate,
    submitCode: submission.mutate,
    returnToEmail: () => setStep({ name: 'email' }),
  };
}

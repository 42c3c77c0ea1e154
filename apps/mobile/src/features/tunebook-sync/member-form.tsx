import { zodResolver } from '@hookform/resolvers/zod';
import { archiveIdSchema } from '@tune-tracker/core/api/tunes.ts';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { Button } from '../../components/button.tsx';
import { TextField } from '../../components/text-field.tsx';
import { useLocalization } from '../../i18n/localization-context.tsx';
import { extractMemberId } from './member-id.ts';

const resolver = zodResolver(
  z.object({ memberId: z.string().refine((text) => archiveIdSchema.safeParse(text).success) }),
);

interface MemberFormProps {
  initialMemberId: number | null;
  isBusy: boolean;
  requestError: Error | null;
  onEdit: () => void;
  onSubmit: (memberId: number) => void;
}

export function MemberForm({
  initialMemberId,
  isBusy,
  requestError,
  onEdit,
  onSubmit,
}: MemberFormProps): ReactElement {
  const { formatMessage, formatError } = useLocalization();
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { memberId: String(initialMemberId ?? '') },
  });
  const { field, fieldState } = useController({ control, name: 'memberId' });
  const requestMessage = requestError ? formatError(requestError) : undefined;

  function submitForm(): void {
    void handleSubmit(({ memberId }) => {
      Keyboard.dismiss();
      onSubmit(Number(memberId));
    })();
  }

  return (
    <>
      <TextField
        label={formatMessage('tunebookSync.memberIdLabel')}
        hint={formatMessage('tunebookSync.memberIdHint')}
        error={fieldState.invalid ? formatMessage('tunebookSync.memberIdInvalid') : requestMessage}
        value={field.value}
        onChangeText={(text) => {
          field.onChange(extractMemberId(text));
          onEdit();
        }}
        onSubmitEditing={submitForm}
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="search"
      />
      <Button
        icon={Search}
        label={formatMessage('tunebookSync.findTunebook')}
        isBusy={isBusy}
        onPress={submitForm}
      />
    </>
  );
}

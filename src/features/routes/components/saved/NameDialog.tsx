import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import {
  MAX_ROUTE_NAME_LENGTH,
  savedRouteSchema,
} from '@kervan/domain/routes/savedRoute';
import { Button } from '../../../../shared/components/Button';
import { Dialog } from '../../../../shared/components/Dialog';
import { FailureNotice } from '../../../../shared/components/FailureNotice';
import { FormField } from '../../../../shared/components/TextField';
import { useWords } from '../../../../shared/hooks/useWords';

const formSchema = savedRouteSchema.pick({ name: true });

interface Props {
  title: string;
  name: string;
  onSave(name: string): Promise<void>;
  onDismiss(): void;
}

export function NameDialog({ title, name, onSave, onDismiss }: Props) {
  const { t } = useWords();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name },
  });
  const save = useMutation({ mutationFn: onSave, onSuccess: onDismiss });
  const submit = handleSubmit(form => save.mutate(form.name));
  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      action={
        <Button
          label={t('common.save')}
          busy={save.isPending}
          onPress={submit}
        />
      }
    >
      <FormField
        control={control}
        name="name"
        label={t('routes.saved.name')}
        whenInvalid={t('routes.saved.nameInvalid', {
          most: MAX_ROUTE_NAME_LENGTH,
        })}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <FailureNotice error={save.error} />
    </Dialog>
  );
}

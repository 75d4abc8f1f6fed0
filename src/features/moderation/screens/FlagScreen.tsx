import { useState } from 'react';
import {
  flagReasonSchema,
  type FlagReason,
} from '@kervan/domain/moderation/flag';
import { Button } from '../../../shared/components/Button';
import {
  FailureNotice,
  RefusalNotice,
} from '../../../shared/components/FailureNotice';
import { RadioRows } from '../../../shared/components/RadioRows';
import { Screen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { useWords } from '../../../shared/hooks/useWords';
import type { ScreenProps } from '../../../shared/types/navigation';
import { showToast } from '../../../store/toast';
import { useBan } from '../../community/hooks/useBan';
import { useFlag } from '../hooks/useFlag';

export function FlagScreen({ navigation, route }: ScreenProps<'Flag'>) {
  const { t } = useWords();
  const ban = useBan();
  const flagging = useFlag(route.params);
  const [chosen, setChosen] = useState<FlagReason | null>(null);

  function onSuccess(isNew: boolean) {
    showToast(
      isNew ? t('moderation.flag.thanks') : t('moderation.flag.already'),
    );
    navigation.goBack();
  }

  return (
    <Screen
      kind="modal"
      title={t(`moderation.flag.title.${route.params.targetType}`)}
      footer={
        <>
          <FailureNotice error={flagging.error} />
          <Button
            label={t('moderation.flag.send')}
            busy={flagging.isPending}
            disabled={chosen === null || ban !== null}
            onPress={() => chosen && flagging.mutate(chosen, { onSuccess })}
          />
        </>
      }
    >
      {ban && <RefusalNotice refusal={ban} />}
      <Section title={t('moderation.flag.why')}>
        <RadioRows
          label={t('moderation.flag.why')}
          options={flagReasonSchema.options.map(value => ({
            value,
            label: t(`moderation.flag.reason.${value}`),
          }))}
          value={chosen}
          onChange={setChosen}
        />
      </Section>
      <Text tone="neutral">{t('moderation.flag.explained')}</Text>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { sidesOf } from '@kervan/domain/gates/gate';
import type { Target } from '@kervan/domain/moderation/target';
import type { Report } from '@kervan/domain/waits/report';
import { Button } from '../../../shared/components/Button';
import { FailureNotice } from '../../../shared/components/FailureNotice';
import { Row } from '../../../shared/components/Layout';
import { useWords } from '../../../shared/hooks/useWords';
import { useGate } from '../../borders/hooks/useGates';
import type { Post } from '../api/queue';
import { useDecision } from '../hooks/useQueue';
import { BanButton } from './BanButton';

function PromoteButton({ report }: { report: Report }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const gate = useGate(report.gateId);
  if (!gate || !report.note) {
    return null;
  }
  const promote = () =>
    navigation.navigate('PromoteReport', {
      reportId: report.id,
      tip: {
        country: sidesOf(gate, report.direction).to,
        category: 'border',
        text: `${gate.name}: ${report.note}`,
      },
    });
  return (
    <Button
      fill
      kind="secondary"
      label={t('moderation.promote')}
      onPress={promote}
    />
  );
}

interface Props {
  target: Target;
  /** Null once it has expired or was deleted. */
  post: Post | null;
  waiting: boolean;
}

/** What a moderator can do about a post in its present state. */
export function Decisions({ target, post, waiting }: Props) {
  const { t } = useWords();
  const deciding = useDecision();
  const shown = post?.status === 'visible';

  const button = (
    action: 'hide' | 'restore',
    label: 'hide' | 'keepHidden' | 'dismiss' | 'restore' | 'keep',
  ) => (
    <Button
      fill
      kind="secondary"
      label={t(`moderation.${label}`)}
      busy={deciding.isPending && deciding.variables.action === action}
      disabled={deciding.isPending}
      onPress={() => deciding.mutate({ ...target, action })}
    />
  );

  return (
    <>
      <FailureNotice error={deciding.error} />
      {post ? (
        <Row wrap>
          {(waiting || !shown) && button('restore', shown ? 'keep' : 'restore')}
          {(waiting || shown) && button('hide', shown ? 'hide' : 'keepHidden')}
          {'gateId' in post && <PromoteButton report={post} />}
          <BanButton target={target} />
        </Row>
      ) : (
        button('hide', 'dismiss')
      )}
    </>
  );
}

import { obstacleAt } from '@kervan/domain/gates/access';
import type { Gate } from '@kervan/domain/gates/gate';
import { RowsCard } from '../../../shared/components/Card';
import { Disclaimer } from '../../../shared/components/Disclaimer';
import { FeedStatus } from '../../../shared/components/FeedStatus';
import { Row } from '../../../shared/components/Layout';
import { Screen } from '../../../shared/components/Screen';
import { useNow } from '../../../shared/hooks/useNow';
import { useWords } from '../../../shared/hooks/useWords';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useQueueTimer } from '../../../store/queueTimer';
import { CameraStrip } from '../components/cameras/CameraStrip';
import { AllQueues } from '../components/detail/AllQueues';
import { BorderChatLink } from '../components/detail/BorderChatLink';
import { FavouriteButton } from '../components/detail/FavouriteButton';
import { GateFacts } from '../components/detail/GateFacts';
import { NeighbourGates } from '../components/detail/NeighbourGates';
import { RouteViaButton } from '../components/detail/RouteViaButton';
import { WaitCard } from '../components/detail/WaitCard';
import { DirectionChoice } from '../components/DirectionChoice';
import { PastAndAhead } from '../components/history/PastAndAhead';
import { TypicalWeek } from '../components/history/TypicalWeek';
import { PassportSwitch } from '../components/PassportSwitch';
import { QueueBar } from '../components/queue/QueueBar';
import { QueueButton } from '../components/queue/QueueButton';
import { ReportButton } from '../components/report/ReportButton';
import { ReportList, UnsentReports } from '../components/report/ReportList';
import { useGate, useGates } from '../hooks/useGates';
import { useTraveller } from '../hooks/useTraveller';
import { useWaits } from '../hooks/useWaits';

function GateDetail({ gate }: { gate: Gate }) {
  const now = useNow();
  const { direction, lane } = useTraveller();
  const { feed, estimates, patterns } = useWaits();
  const queueing = useQueueTimer(({ timer }) => timer?.phase === 'queueing');
  const obstacle = obstacleAt(
    gate,
    { vehicleClass: lane, passportsQualify: true },
    now,
  );
  const outlook = {
    gate,
    direction,
    lane,
    estimates: estimates[gate.id],
    patterns,
  };

  return (
    <Screen
      title={gate.name}
      subtitle={gate.otherName}
      actions={<FavouriteButton gateId={gate.id} />}
      bar={<QueueBar />}
      footer={
        <Row>
          {!queueing && !obstacle && <QueueButton gate={gate} />}
          <ReportButton gate={gate} />
        </Row>
      }
    >
      <DirectionChoice />
      <FeedStatus feed={feed} />
      <UnsentReports gate={gate} now={now} />
      <WaitCard outlook={outlook} obstacle={obstacle} now={now} />
      {gate.passportLimited && (
        <RowsCard>
          <PassportSwitch />
        </RowsCard>
      )}
      {gate.active && obstacle?.kind !== 'vehicle' && (
        <RouteViaButton gateId={gate.id} />
      )}
      <CameraStrip gateId={gate.id} direction={direction} />
      <NeighbourGates gate={gate} now={now} />
      <PastAndAhead outlook={outlook} now={now} />
      <TypicalWeek outlook={outlook} now={now} />
      <AllQueues outlook={outlook} now={now} />
      <BorderChatLink gate={gate} />
      <ReportList gate={gate} now={now} />
      <GateFacts gate={gate} />
      <Disclaimer />
    </Screen>
  );
}

export function BorderDetailScreen({ route }: ScreenProps<'BorderDetail'>) {
  const { t } = useWords();
  const gates = useGates();
  const gate = useGate(route.params.gateId);
  if (!gate) {
    return (
      <Screen title={t('borders.title')}>
        <FeedStatus feed={gates} />
      </Screen>
    );
  }
  return <GateDetail key={gate.id} gate={gate} />;
}

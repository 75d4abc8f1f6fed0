import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { RowsCard } from '../../../../shared/components/Card';
import { CountryOval } from '../../../../shared/components/CountryOval';
import { FeedStatus } from '../../../../shared/components/FeedStatus';
import { Icon } from '../../../../shared/components/Icon';
import { Column, Row } from '../../../../shared/components/Layout';
import { screenContent } from '../../../../shared/components/Screen';
import { Text } from '../../../../shared/components/Text';
import { space } from '../../../../shared/constants/theme';
import { useNow } from '../../../../shared/hooks/useNow';
import { useWords } from '../../../../shared/hooks/useWords';
import { useGates } from '../../../borders/hooks/useGates';
import { useChannels, type Channel } from '../../hooks/useChannels';
import { useLastMessageTime } from '../../hooks/useMessages';

function ChannelRow({ channel, now }: { channel: Channel; now: number }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const lastAt = useLastMessageTime(channel.id);
  return (
    <TouchableRipple
      role="button"
      onPress={() => navigation.navigate('Channel', { channelId: channel.id })}
    >
      <Row gap="md" style={styles.row}>
        <Column gap="xs" style={styles.sign}>
          {channel.countries.length === 0 && (
            <Icon name="road-variant" size={28} tone="accent" />
          )}
          {channel.countries.map(country => (
            <CountryOval key={country} country={country} />
          ))}
        </Column>
        <Column gap="none" fill>
          <Text variant="titleMedium">{channel.title}</Text>
          <Text tone="neutral">{channel.about}</Text>
          {lastAt !== undefined && (
            <Text variant="bodySmall" tone="accent">
              {t('community.lastMessage', { age: format.age(lastAt, now) })}
            </Text>
          )}
        </Column>
        <Icon name="chevron-right" />
      </Row>
    </TouchableRipple>
  );
}

export function ChannelList() {
  const now = useNow();
  const gates = useGates();
  const channels = useChannels();
  return (
    <ScrollView contentContainerStyle={screenContent}>
      <FeedStatus feed={gates} />
      <RowsCard>
        {channels.map(channel => (
          <ChannelRow key={channel.id} channel={channel} now={now} />
        ))}
      </RowsCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.md, paddingVertical: space.sm + space.xs },
  sign: { minWidth: 42, alignItems: 'center' },
});

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Choice } from '../../../shared/components/Choice';
import { Column } from '../../../shared/components/Layout';
import { Screen } from '../../../shared/components/Screen';
import { space } from '../../../shared/constants/theme';
import { useWords } from '../../../shared/hooks/useWords';
import { useServices } from '../../../shared/services/ServicesContext';
import { ChannelList } from '../components/chat/ChannelList';
import { TipList } from '../components/tips/TipList';
import { WhenMayPost } from '../components/WhenMayPost';

const CHAT = 0;
const TIPS = 1;

export function CommunityScreen() {
  const { t } = useWords();
  const { Pager } = useServices();
  const navigation = useNavigation();
  const [page, setPage] = useState(CHAT);

  return (
    <Screen
      kind="tab"
      title={t('community.title')}
      scroll={false}
      footer={
        page === TIPS && (
          <WhenMayPost>
            <Button
              icon="plus"
              label={t('community.tips.new')}
              onPress={() => navigation.navigate('NewTip')}
            />
          </WhenMayPost>
        )
      }
    >
      <Column style={styles.pages}>
        <Choice
          label={t('community.title')}
          options={[
            { value: CHAT, label: t('community.chat') },
            { value: TIPS, label: t('community.tips.title') },
          ]}
          value={page}
          onChange={setPage}
        />
      </Column>
      <Pager page={page} onPageChange={setPage}>
        <ChannelList />
        <TipList />
      </Pager>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pages: { paddingHorizontal: space.md, paddingVertical: space.xs },
});

import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { sort } from 'd3-array';
import { useState } from 'react';
import { FlatList } from 'react-native';
import type { SavedRoute } from '@kervan/domain/routes/savedRoute';
import { Button } from '../../../shared/components/Button';
import { Dialog } from '../../../shared/components/Dialog';
import { EmptyState } from '../../../shared/components/EmptyState';
import { FailureNotice } from '../../../shared/components/FailureNotice';
import { FeedStatus } from '../../../shared/components/FeedStatus';
import { Screen, screenContent } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import {
  useOwnDocuments,
  type OwnDocument,
} from '../../../shared/hooks/useOwnDocuments';
import { useWords } from '../../../shared/hooks/useWords';
import { useDriverId } from '../../../store/session';
import { deleteRoute, renameRoute, savedRoutes } from '../api/savedRoutes';
import { NameDialog } from '../components/saved/NameDialog';
import { SavedRouteRow } from '../components/saved/SavedRouteRow';

type Document = OwnDocument<SavedRoute>;

function DeleteDialog({
  document,
  onDismiss,
}: {
  document: Document;
  onDismiss(): void;
}) {
  const { t } = useWords();
  const remove = useMutation({
    mutationFn: () => deleteRoute(document),
    onSuccess: onDismiss,
  });
  return (
    <Dialog
      title={t('routes.saved.deleteTitle')}
      onDismiss={onDismiss}
      action={
        <Button
          kind="danger"
          label={t('routes.saved.delete')}
          onPress={remove.mutate}
        />
      }
    >
      <Text variant="bodyLarge">{document.value.name}</Text>
      <FailureNotice error={remove.error} />
    </Dialog>
  );
}

function RouteList() {
  const { t } = useWords();
  const navigation = useNavigation();
  const { documents, feed } = useOwnDocuments(savedRoutes);
  const [renaming, setRenaming] = useState<Document | null>(null);
  const [deleting, setDeleting] = useState<Document | null>(null);
  return (
    <>
      <FlatList
        data={sort(documents, ({ value }) => -value.createdAt)}
        renderItem={({ item }) => (
          <SavedRouteRow
            document={item}
            onRename={() => setRenaming(item)}
            onDelete={() => setDeleting(item)}
          />
        )}
        contentContainerStyle={screenContent}
        ListHeaderComponent={<FeedStatus feed={feed} />}
        ListEmptyComponent={
          feed.data && (
            <EmptyState
              icon="bookmark-multiple-outline"
              title={t('routes.saved.none')}
              text={t('routes.saved.noneText')}
            >
              <Button
                label={t('routes.saved.plan')}
                onPress={navigation.goBack}
              />
            </EmptyState>
          )
        }
      />
      {renaming && (
        <NameDialog
          title={t('routes.saved.rename')}
          name={renaming.value.name}
          onSave={name => renameRoute(renaming, name)}
          onDismiss={() => setRenaming(null)}
        />
      )}
      {deleting && (
        <DeleteDialog document={deleting} onDismiss={() => setDeleting(null)} />
      )}
    </>
  );
}

export function SavedRoutesScreen() {
  const { t } = useWords();
  const navigation = useNavigation();
  const signedIn = useDriverId() !== null;
  return (
    <Screen title={t('routes.saved.title')} scroll={!signedIn}>
      {signedIn ? (
        <RouteList />
      ) : (
        <EmptyState
          icon="bookmark-multiple-outline"
          title={t('routes.saved.guest')}
          text={t('routes.saved.guestText')}
        >
          <Button
            label={t('account.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

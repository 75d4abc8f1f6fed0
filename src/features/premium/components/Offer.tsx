import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SECOND } from '@kervan/domain/time/units';
import { Button } from '../../../shared/components/Button';
import { Choice } from '../../../shared/components/Choice';
import { FailureNotice } from '../../../shared/components/FailureNotice';
import { FeedStatus } from '../../../shared/components/FeedStatus';
import { Column } from '../../../shared/components/Layout';
import { Loading } from '../../../shared/components/Loading';
import { Notice } from '../../../shared/components/Notice';
import { Text } from '../../../shared/components/Text';
import { useNow } from '../../../shared/hooks/useNow';
import { useWords } from '../../../shared/hooks/useWords';
import { useDriverId } from '../../../store/session';
import { useProfile } from '../../account/hooks/useProfile';
import { STORE_PATIENCE } from '../api/purchases';
import { useProducts, usePurchase, useRestore } from '../hooks/usePurchases';

function SlowPurchaseNotice({ since }: { since: number }) {
  const { t } = useWords();
  return useNow(SECOND) - since > STORE_PATIENCE ? (
    <Notice tone="bad" icon="alert-circle-outline" text={t('premium.slow')} />
  ) : null;
}

function Checkout({ productId }: { productId: string }) {
  const { t } = useWords();
  const purchase = usePurchase();
  const restore = useRestore();
  const { pendingSince } = purchase;
  return (
    <Column>
      {pendingSince !== null && <SlowPurchaseNotice since={pendingSince} />}
      <FailureNotice error={purchase.error ?? restore.error} />
      <Button
        label={t('premium.buy')}
        busy={pendingSince !== null}
        disabled={restore.isPending}
        onPress={() => {
          restore.reset();
          purchase.buy(productId);
        }}
      />
      <Button
        kind="quiet"
        label={t('premium.restore')}
        busy={restore.isPending}
        disabled={pendingSince !== null}
        onPress={() => {
          purchase.reset();
          restore.mutate();
        }}
      />
    </Column>
  );
}

/** What is on sale, and the buttons that buy or restore it. */
export function Offer() {
  const { t } = useWords();
  const navigation = useNavigation();
  const driverId = useDriverId();
  const profile = useProfile();
  const { data: products, error, refetch } = useProducts();
  const [chosenId, setChosenId] = useState<string | null>(null);
  if (!products) {
    return error ? (
      <FailureNotice error={error} onRetry={refetch} />
    ) : (
      <Loading />
    );
  }
  const productId = chosenId ?? products[0]?.id;
  if (productId === undefined) {
    return <Notice text={t('refusal.storeUnavailable')} />;
  }
  return (
    <>
      <Choice
        label={t('premium.period')}
        options={products.map(({ id, period, price }) => ({
          value: id,
          label: t(`premium.price.${period}`, { price }),
        }))}
        value={productId}
        onChange={setChosenId}
      />
      {driverId === null && (
        <Button
          label={t('premium.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {/* Until the profile is here, the driver may be premium already. */}
      {driverId !== null &&
        (profile.data ? (
          <Checkout productId={productId} />
        ) : (
          <FeedStatus feed={profile} />
        ))}
      <Text variant="bodySmall" tone="neutral" centred>
        {t('premium.terms')}
      </Text>
    </>
  );
}

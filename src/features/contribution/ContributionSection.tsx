import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListGroup, ListRow, Spinner, useAnnouncement } from '../../components';
import { formatDate } from '../../i18n/format';
import { useLanguage } from '../../i18n/LanguageProvider';
import { type Product, useAccount, useCollection, useIsOnline } from '../../runtime';
import { useSave } from '../shared/useSave';
import { ContributionSheet } from './ContributionSheet';
import { getDisabledReason } from './getDisabledReason';
import { submitContribution } from './submitContribution';
import { useLatestContribution } from './useLatestContribution';

/** The Contribute control on Detail, with the status of the latest contribution. */
export function ContributionSection({ product }: { product: Product }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const account = useAccount();
  const save = useSave();
  const isOnline = useIsOnline();
  const hasOptedIn = useCollection((state) => state.profile.contributeOptIn);
  const contribution = useLatestContribution(product.id);
  const [step, setStep] = useState<'idle' | 'confirming' | 'submitting' | 'submitted'>('idle');
  const disabledReason = getDisabledReason(product, hasOptedIn);
  const status = step === 'submitting' ? 'pending' : contribution?.status;
  // On a later visit, the outcome would interrupt the announcement of the rating.
  const isOutcomeAnnounced = step === 'submitted';
  useAnnouncement(isOutcomeAnnounced && status === 'sent' ? t('contribution.sent') : null);

  async function contributeProduct(includeImage: boolean): Promise<void> {
    setStep('submitting');
    await save(submitContribution(account, { productId: product.id, language, includeImage }));
    setStep('submitted');
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="hand-heart-outline"
          title={t('contribution.action')}
          subtitle={
            disabledReason
              ? t(`contribution.disabled.${disabledReason}`)
              : t('contribution.description')
          }
          isDisabled={disabledReason !== null || status === 'pending'}
          onPress={() => setStep('confirming')}
        />
        {status === 'pending' && (
          <ListRow
            icon="clock-outline"
            title={t('contribution.pending')}
            subtitle={t('contribution.pendingHint')}
            trailing={<Spinner />}
          />
        )}
        {status === 'sent' && contribution?.sentAt ? (
          <ListRow
            icon="check"
            tone="success"
            title={t('contribution.sent')}
            subtitle={formatDate(contribution.sentAt, language)}
          />
        ) : null}
      </ListGroup>
      {status === 'failed' && !disabledReason && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          isAnnounced={isOutcomeAnnounced}
          message={isOnline ? t('contribution.failed') : t('contribution.failedOffline')}
          action={{ label: t('common.retry'), onPress: () => setStep('confirming') }}
        />
      )}
      {step === 'confirming' && (
        <ContributionSheet
          product={product}
          onConfirm={contributeProduct}
          onClose={() => setStep('idle')}
        />
      )}
    </>
  );
}

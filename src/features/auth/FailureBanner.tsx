import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type BannerProps } from '../../components';
import { formatRelativeTime } from '../../i18n/format';
import { useLanguage } from '../../i18n/LanguageProvider';
import type { Language } from '../../i18n/resources';
import type { AuthFailure } from './authFailure';

type BannerStyle = Pick<BannerProps, 'icon' | 'tone'>;

const DEFAULT_STYLE: BannerStyle = { icon: 'alert-circle-outline', tone: 'danger' };

const STYLES_BY_REASON: Partial<Record<AuthFailure['reason'], BannerStyle>> = {
  providerCancelled: { icon: 'information-outline', tone: 'neutral' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  rateLimited: { icon: 'timer-sand', tone: 'warning' },
};

export function FailureBanner({ failure }: { failure: AuthFailure }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const message =
    failure.reason === 'rateLimited'
      ? t('auth.failures.rateLimited', { delay: formatDelay(failure.retryAfterSeconds, language) })
      : t(`auth.failures.${failure.reason}`);

  return (
    <Banner
      isAnnounced
      message={message}
      {...(STYLES_BY_REASON[failure.reason] ?? DEFAULT_STYLE)}
    />
  );
}

/** Returns a phrase such as "in 12 minutes". */
function formatDelay(seconds: number, language: Language): string {
  const now = dayjs();
  return formatRelativeTime(now.add(seconds, 'second').toISOString(), now.toISOString(), language);
}

import type { ReactNode } from 'react';
import { useTranslate } from '@/platform/language';
import { useRouteId } from '@/platform/use-route-id';
import { Screen } from '@/ui/Screen';
import { ApplicationDetail } from './ApplicationDetail';
import { applicationPhrases } from './wording';

export function ApplicationScreen(): ReactNode {
  return (
    <Screen title={useTranslate()(applicationPhrases.application)}>
      <ApplicationDetail {...useRouteId()} />
    </Screen>
  );
}

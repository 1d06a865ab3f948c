import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type EventDetail, useFollowEventMutation, useUnfollowEventMutation } from '@/api/generated';
import { SwitchRow } from '@/components/toggles';
import { useAction } from '@/features/common/use-action';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useProfile } from '@/hooks/use-profile';
import { playSelectionHaptic } from '@/lib/haptics';

/** Follows or unfollows the event. A visitor is sent to sign in and back. */
export function FollowRow({ event: { id, isFollowed } }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useProfile() !== null;
  const isOffline = useIsOffline();
  const [followEvent] = useFollowEventMutation();
  const [unfollowEvent] = useUnfollowEventMutation();
  const setFollowed = useAction(async (shouldFollow: boolean) => {
    if (!isSignedIn) return router.push({ pathname: '/sign-in', params: { returnTo: `/events/${id}` } });
    await (shouldFollow ? followEvent({ id }) : unfollowEvent({ id })).unwrap();
    playSelectionHaptic();
  });
  return <SwitchRow icon="notifications" title={t('events.follow.title')} subtitle={t('events.follow.hint')} value={isFollowed} isDisabled={isOffline} onChange={setFollowed.run} />;
}

import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { type EventDetail, useFollowEventMutation, useUnfollowEventMutation } from '@/api/generated';
import { SwitchRow } from '@/components/toggles';
import { useAction } from '@/features/common/use-action';
import { useIsOffline } from '@/hooks/use-is-offline';
import { useProfile } from '@/hooks/use-profile';
import { playSelectionHaptic } from '@/lib/haptics';

/** Follows or unfollows the event. A visitor signs in and returns with `?follow=true`, which completes the action. */
export function FollowRow({ event: { id, isFollowed } }: { event: EventDetail }): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useProfile() !== null;
  const isOffline = useIsOffline();
  const [followEvent] = useFollowEventMutation();
  const [unfollowEvent] = useUnfollowEventMutation();
  const setFollowed = useAction(async (shouldFollow: boolean) => {
    if (!isSignedIn) return router.push({ pathname: '/sign-in', params: { returnTo: `/events/${id}?follow=true` } });
    await (shouldFollow ? followEvent({ id }) : unfollowEvent({ id })).unwrap();
    playSelectionHaptic();
  });

  const isFollowRequested = useLocalSearchParams<{ follow?: string }>().follow === 'true';
  const completeFollowRequest = useEffectEvent(() => {
    router.setParams({ follow: undefined });
    void setFollowed.run(true);
  });
  useEffect(() => {
    if (isSignedIn && isFollowRequested) completeFollowRequest();
  }, [isFollowRequested, isSignedIn]);

  return (
    <SwitchRow
      icon="notifications"
      title={t('events.follow.title')}
      subtitle={t('events.follow.hint')}
      value={isFollowed}
      isDisabled={isOffline}
      onChange={setFollowed.run}
    />
  );
}

import type { UnknownAction } from '@reduxjs/toolkit';
import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { NavigationContext } from 'expo-router/react-navigation';
import { use, useCallback, useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';

interface QuerySubscription {
  queryCacheKey: string;
  isSubscribed: () => boolean;
}

/** A mounted query hook. */
interface Subscriber {
  getSubscription: () => QuerySubscription | null;
  isScreenFocused: () => boolean;
}

interface DeferredRefetch {
  queryCacheKey: string | undefined;
  resume: () => void;
}

/**
 * The copies for offline use must be current when the connection is lost, whichever screen is open.
 * `useEndlessList` also requests Home's `listOwnEntries` query, and would wait for its deferred refetch.
 */
const NEVER_DEFERRED_ENDPOINTS = ['listJudgingTrials', 'listDogs', 'listOwnEntries'];

const subscribers = new Set<Subscriber>();
const deferredRefetches = new Set<DeferredRefetch>();

/** Returns true when `queryCacheKey` has subscribers and none of them is on a focused screen. */
function isQueryHidden(queryCacheKey: string | undefined): boolean {
  const querySubscribers = [...subscribers].filter((subscriber) => {
    const subscription = subscriber.getSubscription();
    return subscription?.isSubscribed() && subscription.queryCacheKey === queryCacheKey;
  });
  return querySubscribers.length > 0 && !querySubscribers.some((subscriber) => subscriber.isScreenFocused());
}

function resumeVisibleRefetches(): void {
  for (const refetch of deferredRefetches) {
    if (isQueryHidden(refetch.queryCacheKey)) continue;
    deferredRefetches.delete(refetch);
    refetch.resume();
  }
}

function isQuerySubscription(dispatchResult: unknown): dispatchResult is QuerySubscription {
  return dispatchResult instanceof Promise && 'queryCacheKey' in dispatchResult;
}

/** Matches an automatic refetch (after a write, a reconnection or a return to the foreground) of a hidden query. */
export function isHiddenRefetch({ endpoint, queryCacheKey, startReason }: BaseQueryApi): boolean {
  const isAutomaticRefetch = startReason === 'invalidation' || startReason === 'focus';
  return isAutomaticRefetch && !NEVER_DEFERRED_ENDPOINTS.includes(endpoint) && isQueryHidden(queryCacheKey);
}

/** Resolves once the query is no longer hidden. It never settles after `signal` aborts, so no request follows. */
export function waitUntilVisible({ queryCacheKey, signal }: BaseQueryApi): Promise<void> {
  return new Promise((resume) => {
    const refetch = { queryCacheKey, resume };
    deferredRefetches.add(refetch);
    signal.addEventListener('abort', () => deferredRefetches.delete(refetch));
  });
}

/** The `useDispatch` of the generated hooks. It records the query that a hook subscribes to, and the hook's screen. */
export function useSubscriberDispatch(): (action: UnknownAction) => unknown {
  const dispatch = useDispatch();
  const navigation = use(NavigationContext);
  const subscriptionRef = useRef<QuerySubscription>(null);

  useEffect(() => {
    const subscriber: Subscriber = {
      getSubscription: () => subscriptionRef.current,
      isScreenFocused: () => navigation?.isFocused() ?? true,
    };
    subscribers.add(subscriber);
    const removeFocusListener = navigation?.addListener('focus', resumeVisibleRefetches);
    return () => {
      removeFocusListener?.();
      subscribers.delete(subscriber);
      resumeVisibleRefetches();
    };
  }, [navigation]);

  // A new function would make the hook subscribe again, so its identity does not depend on React Compiler.
  return useCallback(
    (action) => {
      const result: unknown = dispatch(action);
      if (isQuerySubscription(result)) {
        subscriptionRef.current = result;
        resumeVisibleRefetches();
      }
      return result;
    },
    [dispatch],
  );
}

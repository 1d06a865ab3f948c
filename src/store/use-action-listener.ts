import {
  type Action,
  type ActionCreatorWithPayload,
  addListener,
  type Dispatch,
  type UnsubscribeListener,
} from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import type { RootState } from './root-reducer';

/** The listener middleware answers `addListener` with the function that removes the listener. */
type ListenerDispatch = ((action: Action<typeof addListener.type>) => UnsubscribeListener) & Dispatch;

/** Calls `listener` during each dispatch of the action, before React renders its result. */
export function useActionListener<Payload>(
  actionCreator: ActionCreatorWithPayload<Payload>,
  listener: (payload: Payload, previousState: RootState) => void,
): void {
  const dispatch = useDispatch<ListenerDispatch>();
  const callListener = useEffectEvent(listener);
  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator,
          effect: ({ payload }, { getOriginalState }) => callListener(payload, getOriginalState() as RootState),
        }),
      ),
    [actionCreator, dispatch],
  );
}

import { sendRequest } from '@/api/send-request';
import { connectionRestored } from './connection-slice';
import type { AppThunk } from './root-reducer';

/** Leaves the offline state if the API and its database answer. */
export function checkConnection(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiUrl }) => {
    const { error } = await sendRequest(apiUrl, null, { url: '/health/ready' });
    if (!error) dispatch(connectionRestored());
  };
}

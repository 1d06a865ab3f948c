import AsyncStorage from '@react-native-async-storage/async-storage';
import type { JudgingStarter, SyncBatch, SyncReceipt } from '@/api/generated';
import { createReceipt } from '../../../../dev/testing/stand-in-routes';
import { ARIA, BORIS, createDownload, createRun, createTrial, withRun } from '../judging.fixtures';
import { JudgingSession } from './judging-session';
import { QUEUE_V1_TEXT, TRUNCATED_QUEUE_TEXT } from './queue-v1.fixtures';
import { applyUploads, createRunConfirmation } from './queued-upload';

const QUEUE_KEY = 'salto:run-queue:judge-1';
const START_TIME = '2027-03-13T10:00:00.000Z';

const sendBatch = jest.fn<Promise<SyncReceipt>, [SyncBatch]>();
const goOffline = () => sendBatch.mockReset().mockRejectedValue(new Error('The network is unreachable.'));
const goOnline = () => sendBatch.mockReset().mockImplementation(async (batch) => createReceipt(batch));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(START_TIME), doNotFake: [] });
  goOffline();
});
afterEach(() => jest.useRealTimers());

async function startSession(userId = 'judge-1') {
  const session = new JudgingSession(userId, sendBatch, () => undefined);
  await session.start();
  return session;
}

/** Confirms a clean run and waits for the upload attempt that follows. */
async function confirmRun(session: JudgingSession, starter: JudgingStarter = ARIA) {
  await session.confirm([createRunConfirmation(createTrial(), starter, createRun())]);
  await jest.advanceTimersByTimeAsync(0);
}

const listUploads = (session: JudgingSession) => session.queue.state.get().uploads;
const listUploadIds = (session: JudgingSession) => listUploads(session).map((upload) => upload.id);
const listStamps = (session: JudgingSession) => listUploads(session).map((upload) => upload.confirmedAt);

describe('uploading', () => {
  it('sends a run from before a restart', async () => {
    const session = await startSession();
    await confirmRun(session);
    session.stop();
    goOnline();

    expect(listUploads(await startSession())).toEqual([]);
    expect(sendBatch.mock.calls).toMatchObject([[{ runs: [{ entryId: ARIA.entryId, timeSeconds: 38 }] }]]);
  });

  it('repeats the same id and time after a lost response', async () => {
    const session = await startSession();
    await confirmRun(session);
    const [firstBatch] = sendBatch.mock.calls[0];
    goOnline();
    await session.sync();

    expect(sendBatch).toHaveBeenCalledWith(firstBatch);
  });

  it('doubles the delay between attempts', async () => {
    await confirmRun(await startSession());
    await jest.advanceTimersByTimeAsync(2000 + 4000 + 7999);

    expect(sendBatch).toHaveBeenCalledTimes(3);
  });

  it('sends nothing after it is stopped', async () => {
    const session = await startSession();
    await confirmRun(session);
    session.stop();
    goOnline();
    await session.sync();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(sendBatch).not.toHaveBeenCalled();
  });

  it('never sends a run in the session of another user', async () => {
    const session = await startSession();
    await confirmRun(session);
    session.stop();
    goOnline();
    await startSession('judge-2');

    expect(sendBatch).not.toHaveBeenCalled();
  });

  it('keeps a run that is confirmed while an upload is in flight', async () => {
    const session = await startSession();
    sendBatch.mockImplementationOnce(async (batch) => {
      await session.confirm([createRunConfirmation(createTrial(), BORIS, createRun())]);
      return createReceipt(batch);
    });
    await confirmRun(session);

    expect(listUploads(session)).toMatchObject([{ competitor: { entryId: BORIS.entryId } }]);
  });

  it('keeps a run that the response does not answer', async () => {
    const session = await startSession();
    sendBatch.mockResolvedValue(createReceipt({ runs: [] }));
    await confirmRun(session);

    expect(listUploads(session)).toHaveLength(1);
  });

  it('splits 501 runs into two batches', async () => {
    const session = await startSession();
    goOnline();
    await session.confirm(Array.from({ length: 501 }, () => createRunConfirmation(createTrial(), ARIA, createRun())));
    await session.sync();

    expect(sendBatch.mock.calls.map(([batch]) => batch.runs.length)).toEqual([500, 1]);
  });

  it('keeps a stored run when an older download arrives after it', async () => {
    const session = await startSession();
    await session.trials.replaceAll(createDownload([createTrial()]));
    goOnline();
    await confirmRun(session);
    await session.trials.replaceAll(createDownload([createTrial()]));

    expect(session.trials.state.get().trials?.[0].starters[0].run).toEqual(createRun());
  });
});

describe('a refused run', () => {
  async function startWithRefusedRun() {
    const session = await startSession();
    sendBatch.mockImplementation(async (batch) => createReceipt(batch, 'refused', 'FORBIDDEN'));
    await confirmRun(session);
    goOnline();
    return session;
  }

  it('stays with its values and reason while later runs sync', async () => {
    const session = await startWithRefusedRun();
    await confirmRun(session, BORIS);

    expect(listUploads(session)).toMatchObject([{ syncState: 'refused', refusalCode: 'FORBIDDEN', run: createRun() }]);
  });

  it('is retried with its original time', async () => {
    const session = await startWithRefusedRun();
    jest.advanceTimersByTime(60_000);
    await session.retry([listUploads(session)[0].id]);

    expect(sendBatch.mock.calls).toMatchObject([[{ runs: [{ confirmedAt: START_TIME }] }]]);
  });
});

describe('the confirmation time', () => {
  it('corrects a wrong device clock by the measured offset, also after a restart', async () => {
    jest.setSystemTime(new Date('2031-01-01T00:00:00Z'));
    await (await startSession()).queue.calibrate(START_TIME, Date.now());
    jest.advanceTimersByTime(60_000);
    const session = await startSession();
    await confirmRun(session);

    expect(listStamps(session)).toEqual(['2027-03-13T10:01:00.000Z']);
  });

  it('stays later than the previous one after the clock is reset', async () => {
    const session = await startSession();
    await confirmRun(session);
    jest.setSystemTime(new Date('2000-01-01T00:00:00Z'));
    await confirmRun(session, BORIS);

    expect(listStamps(session)).toEqual([START_TIME, '2027-03-13T10:00:00.001Z']);
  });

  it('is later than the run that it corrects', async () => {
    const session = await startSession();
    await confirmRun(session, { ...withRun(ARIA), confirmedAt: '2027-03-13T10:05:00.000Z' });

    expect(listStamps(session)).toEqual(['2027-03-13T10:05:00.001Z']);
  });
});

describe('a run refused for its time', () => {
  /** Confirms one version of the same run per element of `faultCounts`, with a device clock that is years ahead. */
  async function startWithFutureRuns(...faultCounts: number[]) {
    const session = await startSession();
    jest.setSystemTime(new Date('2031-01-01T00:00:00Z'));
    sendBatch.mockImplementationOnce(async (batch) => ({
      ...createReceipt(batch, 'refused', 'RUN_CLOCK_INVALID'),
      serverTime: START_TIME,
    }));
    await session.confirm(
      faultCounts.map((faults) => createRunConfirmation(createTrial(), ARIA, createRun({ faults }))),
    );
    await jest.advanceTimersByTimeAsync(0);
    return session;
  }

  const getShownStarter = (session: JudgingSession) => applyUploads(createTrial(), listUploads(session)).starters[0];

  it('returns to the server time on retry', async () => {
    const session = await startWithFutureRuns(1);
    await session.retry(listUploadIds(session));

    expect(listStamps(session)).toEqual(['2027-03-13T10:00:00.001Z']);
  });

  it('loses to its correction', async () => {
    const session = await startWithFutureRuns(1);
    await confirmRun(session, getShownStarter(session));

    expect(getShownStarter(session).run?.faults).toBe(0);
  });

  it('loses to a correction that was also refused and is retried first', async () => {
    const session = await startWithFutureRuns(1, 2);
    for (const uploadId of listUploadIds(session).reverse()) await session.retry([uploadId]);

    expect(getShownStarter(session).run?.faults).toBe(2);
  });
});

describe('storage', () => {
  it('rejects a confirmation and does not list it when the write fails', async () => {
    const session = await startSession();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

    await expect(confirmRun(session)).rejects.toThrow('disk is full');
    expect(listUploads(session)).toEqual([]);
  });

  it('accepts the next confirmation after a failed write', async () => {
    const session = await startSession();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
    await confirmRun(session).catch(() => undefined);
    await confirmRun(session);

    expect(listUploads(session)).toHaveLength(1);
  });

  it('rejects a confirmation that would make the item too large for Android to read', async () => {
    const session = await startSession();

    await expect(confirmRun(session, { ...ARIA, dogName: 'a'.repeat(1_500_000) })).rejects.toThrow('the limit is');
  });

  it('keeps the earlier runs when a read fails during a confirmation', async () => {
    const session = await startSession();
    await confirmRun(session);
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('The read failed.'));

    await expect(confirmRun(session, BORIS)).rejects.toThrow('The read failed.');
    expect(await session.queue.load()).toMatchObject([{ competitor: { entryId: ARIA.entryId } }]);
  });

  it.each([
    '{"version":1,"value":{"uplo',
    '{"version":2,"value":{}}',
    '{"version":1,"value":{}}',
    '{"version":1,"value":{"uploads":[null],"clock":{}}}',
  ])('reports the unreadable item %s and never overwrites it', async (text) => {
    await AsyncStorage.setItem(QUEUE_KEY, text);
    const session = await startSession();
    await session.queue.calibrate(START_TIME, 0);
    await confirmRun(session).catch(() => undefined);

    expect(session.queue.state.get().status).toBe('unreadable');
    expect(await AsyncStorage.getItem(QUEUE_KEY)).toBe(text);
  });

  it('opens a queue that version 1.0.0 stored', async () => {
    await AsyncStorage.setItem(QUEUE_KEY, QUEUE_V1_TEXT);

    expect(listUploadIds(await startSession())).toEqual(['upload-1', 'upload-2', 'upload-3']);
  });

  it('keeps the runs of two browser tabs', async () => {
    const [firstTab, secondTab] = [await startSession(), await startSession()];
    await confirmRun(firstTab);
    await confirmRun(secondTab, BORIS);

    expect(await firstTab.queue.load()).toHaveLength(2);
  });

  it('does not report trials as saved when their write fails', async () => {
    const session = await startSession();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
    await session.trials.replaceAll(createDownload([createTrial()]));

    expect(session.trials.state.get()).toMatchObject({ trials: [{ id: 'trial-1' }], isSaved: false });
  });

  it('leaves no item after erasing', async () => {
    const session = await startSession();
    await session.trials.replaceAll(createDownload([createTrial()]));
    await confirmRun(session);
    await session.erase();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('recovery', () => {
  async function startDamagedSession() {
    await AsyncStorage.setItem(QUEUE_KEY, TRUNCATED_QUEUE_TEXT);
    return startSession();
  }

  it('queues the readable uploads', async () => {
    const session = await startDamagedSession();
    await session.recoverQueue();

    expect(listUploadIds(session)).toEqual(['upload-1', 'upload-2']);
  });

  it('keeps a verbatim copy of the unreadable item', async () => {
    await (await startDamagedSession()).recoverQueue();

    expect(await AsyncStorage.getItem(`${QUEUE_KEY}:salvaged:${Date.now()}`)).toBe(TRUNCATED_QUEUE_TEXT);
  });

  it('leaves the item in place when the copy cannot be written', async () => {
    const session = await startDamagedSession();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

    await expect(session.recoverQueue()).rejects.toThrow('database or disk is full');
    expect(await AsyncStorage.getItem(QUEUE_KEY)).toBe(TRUNCATED_QUEUE_TEXT);
  });

  it('salvages a run that this version stored', async () => {
    const session = await startSession();
    await confirmRun(session);
    const expectedUploads = listUploads(session);
    await AsyncStorage.setItem(QUEUE_KEY, `${await AsyncStorage.getItem(QUEUE_KEY)}damage`);
    await session.recoverQueue();

    expect(listUploads(session)).toEqual(expectedUploads);
  });

  it('repeats a failed salvage without a restart', async () => {
    await AsyncStorage.setItem(`${QUEUE_KEY}:archived:1804932000000`, TRUNCATED_QUEUE_TEXT);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
    const session = await startSession();
    await jest.advanceTimersByTimeAsync(2000);

    expect(listUploadIds(session)).toEqual(['upload-1', 'upload-2']);
  });

  it('uploads the queue although the salvage fails', async () => {
    await AsyncStorage.setItem(QUEUE_KEY, QUEUE_V1_TEXT);
    jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('The read failed.'));
    await startSession();

    expect(sendBatch).toHaveBeenCalledTimes(1);
  });

  it('archives nothing when the item has become readable', async () => {
    const session = await startDamagedSession();
    await AsyncStorage.setItem(QUEUE_KEY, QUEUE_V1_TEXT);
    await session.recoverQueue();

    expect(session.queue.damagedQueues.salvagedQueues.get()).toEqual([]);
  });

  it('stamps a new run later than the salvaged ones', async () => {
    const session = await startDamagedSession();
    await session.recoverQueue();
    await confirmRun(session);

    expect(listStamps(session).at(-1)).toBe('2027-03-13T10:02:00.001Z');
  });

  it('salvages at launch an item that version 1.0.0 archived', async () => {
    await AsyncStorage.setItem(`${QUEUE_KEY}:archived:1804932000000`, TRUNCATED_QUEUE_TEXT);

    expect(listUploadIds(await startSession())).toEqual(['upload-1', 'upload-2']);
  });

  it('queues no upload twice after an interrupted recovery', async () => {
    await AsyncStorage.setItem(QUEUE_KEY, QUEUE_V1_TEXT);
    await AsyncStorage.setItem(`${QUEUE_KEY}:archived:1804932000000`, TRUNCATED_QUEUE_TEXT);

    expect(listUploadIds(await startSession())).toEqual(['upload-1', 'upload-2', 'upload-3']);
  });

  it('erases the copy with the account', async () => {
    const session = await startDamagedSession();
    await session.recoverQueue();
    await session.erase();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

import auth from './auth.json';
import clubs from './clubs.json';
import common from './common.json';
import countries from './countries.json';
import dogs from './dogs.json';
import entries from './entries.json';
import entriesAdmin from './entries-admin.json';
import eventEditor from './event-editor.json';
import events from './events.json';
import federations from './federations.json';
import home from './home.json';
import judging from './judging.json';
import licenses from './licenses.json';
import navigation from './navigation.json';
import notices from './notices.json';
import passkeys from './passkeys.json';
import rankings from './rankings.json';
import regions from './regions.json';
import results from './results.json';
import settings from './settings.json';
import sport from './sport.json';
import startLists from './start-lists.json';
import accountProblems from './problems/account.json';
import commonProblems from './problems/common.json';
import dogsProblems from './problems/dogs.json';
import entriesProblems from './problems/entries.json';
import eventsProblems from './problems/events.json';
import licensesProblems from './problems/licenses.json';
import organisationsProblems from './problems/organisations.json';
import resultsProblems from './problems/results.json';
import runsProblems from './problems/runs.json';
import startListsProblems from './problems/start-lists.json';

export const pt = {
  auth,
  clubs,
  common,
  countries,
  dogs,
  entries,
  entriesAdmin,
  eventEditor,
  events,
  federations,
  home,
  judging,
  licenses,
  navigation,
  notices,
  passkeys,
  rankings,
  regions,
  results,
  settings,
  sport,
  startLists,
  problems: {
    ...accountProblems,
    ...commonProblems,
    ...dogsProblems,
    ...entriesProblems,
    ...eventsProblems,
    ...licensesProblems,
    ...organisationsProblems,
    ...resultsProblems,
    ...runsProblems,
    ...startListsProblems,
  },
};

import account from './account.json' with { type: 'json' };
import auth from './auth.json' with { type: 'json' };
import catalogue from './catalogue.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import entries from './entries.json' with { type: 'json' };
import licenses from './licenses.json' with { type: 'json' };
import notices from './notices.json' with { type: 'json' };
import organisations from './organisations.json' with { type: 'json' };
import results from './results.json' with { type: 'json' };

export const es = { account, auth, catalogue, common, entries, licenses, notices, organisations, results };

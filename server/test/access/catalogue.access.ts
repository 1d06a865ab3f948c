import { type AccessFixture, type AccessRules, EVERYONE, SIGNED_IN } from './access-rule.js';

const createEventRequest = ({ event }: AccessFixture) => ({ params: { id: event.id }, query: { language: 'en' } });

export default {
  listEvents: { allowed: EVERYONE },
  listEventDays: { allowed: EVERYONE, createRequest: () => ({ query: { month: '2027-03' } }) },
  listEventRegions: { allowed: EVERYONE },
  getEvent: { allowed: EVERYONE, createRequest: createEventRequest },
  exportEventCalendar: { allowed: EVERYONE, createRequest: createEventRequest },
  followEvent: { allowed: SIGNED_IN, createRequest: createEventRequest },
  unfollowEvent: { allowed: SIGNED_IN, createRequest: createEventRequest },
} satisfies AccessRules;

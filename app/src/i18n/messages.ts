import { activityMessages } from './catalogs/activities';
import { authMessages } from './catalogs/auth';
import { checkInMessages } from './catalogs/checkIns';
import { commonMessages } from './catalogs/common';
import { errorMessages } from './catalogs/errors';
import { followUpMessages } from './catalogs/followUp';
import { gameMessages } from './catalogs/games';
import { noteMessages } from './catalogs/notes';
import { settingsMessages } from './catalogs/settings';
import { threadMessages } from './catalogs/threads';

export const MESSAGES = {
  ...activityMessages,
  ...authMessages,
  ...checkInMessages,
  ...commonMessages,
  ...errorMessages,
  ...followUpMessages,
  ...gameMessages,
  ...noteMessages,
  ...settingsMessages,
  ...threadMessages,
};

export type MessageKey = keyof typeof MESSAGES;

import { beforeEach } from 'vitest';
import { waitPastMidnight } from './midnight';

beforeEach(waitPastMidnight);

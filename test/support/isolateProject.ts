import { randomUUID } from 'node:crypto';

// Each test file gets its own project: no triggers fire there, and jobs see only its data.
process.env.GCLOUD_PROJECT = `demo-${randomUUID().slice(0, 8)}`;

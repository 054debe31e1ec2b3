import type { components } from './schema';

export type Schemas = components['schemas'];

export type Tokens = Schemas['Tokens'];
export type SyncOp = Schemas['PushRequest']['ops'][number];
export type PullPage = Schemas['PullResponse'];
export type Contribution = Schemas['Contribution'];

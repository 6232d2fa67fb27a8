import type { Generated } from 'kysely';

import type { Instant } from '../../platform/database/columns';

declare module '../../platform/database/tables' {
  interface Tables {
    news: {
      id: Generated<string>;
      seq: Generated<number>;
      clubId: string;
      authorId: string;
      title: string;
      body: string;
      imageId: string | null;
      publishedAt: Instant;
      pinnedUntil: Instant | null;
    };
  }
}

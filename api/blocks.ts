import { listBlocks, listBlockSeries, listClosures } from '@/server/lib/features/courts';
import type { Routes } from '@/server/lib/platform/http/routes';
import {
  createBlocks,
  previewBlock,
  removeBlocks,
  reopenCourts,
} from '@/server/lib/workflows/courts/blocking';
import { blockEndpoints } from '@/types/endpoints/blocks';

export function blockRoutes(routes: Routes) {
  routes.clubRead(blockEndpoints.preview, previewBlock);
  routes.clubWrite(blockEndpoints.create, createBlocks);
  routes.clubRead(blockEndpoints.list, listBlocks);
  routes.clubRead(blockEndpoints.series, listBlockSeries);
  routes.clubWrite(blockEndpoints.remove, removeBlocks);
  routes.clubRead(blockEndpoints.closures, listClosures);
  routes.clubWrite(blockEndpoints.reopen, reopenCourts);
}

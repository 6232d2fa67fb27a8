import {
  createBlocks,
  listBlocks,
  listBlockSeries,
  previewBlock,
  removeBlocks,
} from '@/server/lib/booking/blocks';
import type { Routes } from '@/server/lib/http/routes';
import { blockEndpoints } from '@/types/blocks';

export function blockRoutes(routes: Routes) {
  routes.clubRead(blockEndpoints.preview, previewBlock);
  routes.clubWrite(blockEndpoints.create, createBlocks);
  routes.clubRead(blockEndpoints.list, listBlocks);
  routes.clubRead(blockEndpoints.series, listBlockSeries);
  routes.clubWrite(blockEndpoints.remove, removeBlocks);
}

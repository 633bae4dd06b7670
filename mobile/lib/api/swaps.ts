import {
  swap,
  swapList,
  type Swap,
  type SwapResponse,
  type SwapInput,
} from '@tanawub/shared/swaps';
import type { Api, Tagged } from './client';

export const getSwaps = (api: Api, previous?: Tagged<{ swaps: Swap[] }>) =>
  api.getTagged(swapList, '/swaps', previous);

export const requestSwap = (api: Api, input: SwapInput) => api.post(swap, '/swaps', input);

export const respondToSwap = (api: Api, { id, response }: { id: string; response: SwapResponse }) =>
  api.post(swap, `/swaps/${id}/${response}`);

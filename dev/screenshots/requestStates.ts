import { failRequests, stallRequests } from '../testing/browser/network';

/** Each state of a screen's first load, with the function that puts matching requests into it. */
export const REQUEST_STATES = [
  ['loading', stallRequests],
  ['error', failRequests],
] as const;

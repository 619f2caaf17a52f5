import { AI_TIMEOUT_MS } from '@aplomb/core';

const TRAVEL_MS = 5_000;

/** When a reply must leave to reach the phone before it gives up, in milliseconds since 1970. */
export function replyDeadline(): number {
  return Date.now() + AI_TIMEOUT_MS - TRAVEL_MS;
}

import type { Provide } from '../Provide';

export function provideOffers(_provide: Provide): void {}

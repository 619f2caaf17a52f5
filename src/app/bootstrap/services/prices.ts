import type { Provide } from '../Provide';

export function providePrices(_provide: Provide): void {}

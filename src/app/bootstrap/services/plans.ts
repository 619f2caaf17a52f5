import type { Provide } from '../Provide';

export function providePlans(_provide: Provide): void {}

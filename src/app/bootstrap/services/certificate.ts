import type { Provide } from '../Provide';

export function provideCertificate(_provide: Provide): void {}

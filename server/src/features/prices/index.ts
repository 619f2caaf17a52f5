import type { Api } from '../../shared/http/Api';
import type { ServerContext } from '../../shared/ServerContext';

export function addPriceRoutes(_api: Api, _context: ServerContext): void {}

export function loadPriceBook(): import('@aplomb/core').PriceBook {
  return { date: '2027-01-01', bt01: 133.3, services: [] };
}

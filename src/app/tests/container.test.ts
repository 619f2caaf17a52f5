import { container } from 'tsyringe';
import { TestPhone } from '../../../test/support/app';
import { provideAccountServices } from '../bootstrap/createAccountContainer';
import { provideAppServices } from '../bootstrap/createAppContainer';
import { provideIn } from '../bootstrap/Provide';

it('builds every registered service', () => {
  const services = container.createChildContainer();
  const provide = jest.fn(provideIn(services));
  provideAppServices(provide, new TestPhone());
  provideAccountServices(provide, 'user', 'token');

  const built = provide.mock.calls.map(([token]) => services.resolve(token));

  expect(built).not.toContain(undefined);
});

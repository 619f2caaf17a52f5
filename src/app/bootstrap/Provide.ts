import {
  instanceCachingFactory,
  type DependencyContainer,
  type InjectionToken,
} from 'tsyringe';

type Resolve = <Service>(token: InjectionToken<Service>) => Service;

/** Registers a service, which is built on first use and then kept. */
export type Provide = <Service>(
  token: InjectionToken<Service>,
  build: (get: Resolve) => NoInfer<Service>,
) => void;

export function provideIn(container: DependencyContainer): Provide {
  return (token, build) => {
    container.register(token, {
      useFactory: instanceCachingFactory(() =>
        build(needed => container.resolve(needed)),
      ),
    });
  };
}

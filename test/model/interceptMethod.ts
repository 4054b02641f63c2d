type Method = (...args: never[]) => unknown;

/** Routes each call of a method through `intercept`. Unlike `jest.spyOn`, it retains nothing. */
export function interceptMethod<Name extends string, Service extends Record<Name, Method>>(
  service: Service,
  methodName: Name,
  intercept: (callMethod: () => unknown, ...args: Parameters<Service[Name]>) => unknown,
): void {
  const method = service[methodName];
  Object.assign(service, {
    [methodName]: (...args: Parameters<Service[Name]>) =>
      intercept(() => method.apply(service, args), ...args),
  });
}

/**
 * Makes a service's method reject when the JSON of its arguments matches
 * `argumentPattern`. Resolves to a function that ends the failure.
 */
export async function failCalls(app, serviceName, methodName, argumentPattern) {
  const restore = await app.page.evaluateHandle(
    options => {
      const service = window.galpi.environment[options.serviceName];
      const method = service[options.methodName];
      service[options.methodName] = (...args) =>
        options.argumentPattern.test(JSON.stringify(args))
          ? Promise.reject(new Error(`${options.methodName} failed`))
          : method(...args);
      return () => {
        service[options.methodName] = method;
      };
    },
    {serviceName, methodName, argumentPattern},
  );
  return () => restore.evaluate(restoreMethod => restoreMethod());
}

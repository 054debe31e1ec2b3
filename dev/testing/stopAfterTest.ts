interface Stoppable {
  stop(): Promise<void>;
}

const resources: Stoppable[] = [];

afterEach(async () => {
  for (const resource of resources.splice(0).reverse()) await resource.stop();
});

/** Stops `resource` when the current test ends, before the resources registered earlier. */
export function stopAfterTest<T extends Stoppable>(resource: T): T {
  resources.push(resource);
  return resource;
}

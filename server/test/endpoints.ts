const modules = import.meta.glob(['../../contract/src/*.ts', '!**/*.test.ts'], { eager: true });

/** Every endpoint that the contract exports. */
export const endpoints = Object.values(modules)
  .flatMap((module) => Object.values(module))
  .filter((value) => value?.method && value.path && value.audience);

export const nameOf = ({ method, path }) => `${method} ${path}`;

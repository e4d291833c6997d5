export * from './fakes/createFakeServices';
export * from './fakes/fakeFiles';
export * from './fixtures/entries';
export * from './support/actions';
export * from './support/renderApp';
export * from './support/windowSize';

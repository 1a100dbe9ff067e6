export * from './contact';
export * from './profile';
export * from './roles';
export * from './signIn';

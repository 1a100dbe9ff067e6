export * from './contact';
export * from './devices';
export * from './legal';
export * from './profile';
export * from './roles';
export * from './signIn';

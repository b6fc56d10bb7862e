export { checkPassword, hashPassword } from './passwords.ts';
export { asMember, findUser, insertUser, loadAuthors, toAuthor, toMe, updateUser, withAuthors } from './queries.ts';
export { accountsFeature } from './routes.ts';
export { createAuthenticator, endSession, openSession } from './sessions.ts';
export type { User } from './tables.ts';
export { isUnblocked, isVisibleActivity, isVisibleAuthor } from './visibility.ts';

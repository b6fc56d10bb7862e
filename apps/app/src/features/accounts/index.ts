export { EMAIL_FIELD, NEW_PASSWORD_FIELD, PASSWORD_FIELD } from './components/fields';
export { SignInPrompt, Welcome } from './components/prompts';
export { ACTIVITY_SWITCH } from './strings';
